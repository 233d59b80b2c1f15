import { once } from 'node:events';
import fs from 'node:fs/promises';
import http from 'node:http';
import path from 'node:path';

const HOST = '127.0.0.1';
const site = path.join(import.meta.dirname, '../dist/web');

/** @type {Record<string, string>} */
const contentTypes = {
  '.html': 'text/html; charset=utf-8',
  '.js': 'text/javascript; charset=utf-8',
  '.css': 'text/css; charset=utf-8',
  '.json': 'application/json',
  '.wasm': 'application/wasm',
  '.ttf': 'font/ttf',
  '.png': 'image/png',
  '.svg': 'image/svg+xml',
};

/**
 * @param {string} file
 * @returns {Promise<{ file: string, body: Buffer } | undefined>}
 */
function read(file) {
  return fs.readFile(path.join(site, file)).then(
    body => ({ file, body }),
    () => undefined,
  );
}

/**
 * @param {http.IncomingMessage} request
 * @param {http.ServerResponse} response
 * @returns {Promise<void>}
 */
async function respond(request, response) {
  // Joining to the root resolves every "..", so the path stays in the site.
  const file = path.join('/', request.url?.split('?')[0] ?? '');
  const isScreen = request.headers.accept?.includes('text/html');
  const found =
    (await read(file)) ??
    (isScreen || !path.extname(file) ? await read('index.html') : undefined);
  if (!found) {
    response.writeHead(404).end('Not found');
    return;
  }
  response
    .writeHead(200, {
      'Content-Type':
        contentTypes[path.extname(found.file)] ?? 'application/octet-stream',
      'Cache-Control': 'no-cache',
      'X-Content-Type-Options': 'nosniff',
      'X-Frame-Options': 'SAMEORIGIN',
    })
    .end(found.body);
}

/**
 * Serves the browser build to this computer only. Port 0 takes any free one.
 *
 * @param {number} port
 * @returns {Promise<{ url: string, close: () => void }>}
 */
export async function serve(port) {
  if (!(await read('index.html'))) {
    throw new Error(
      `There is no browser build in ${site}. Run "npm run web" in a checkout, or install again without --ignore-scripts.`,
    );
  }
  const server = http.createServer(respond).listen(port, HOST);
  await once(server, 'listening');
  const address = /** @type {import('node:net').AddressInfo} */ (
    server.address()
  );
  return {
    url: `http://${HOST}:${address.port}`,
    close: () => server.close().closeAllConnections(),
  };
}
