import { execSync, spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { expect, test } from './support';

test('the packed command installs alone and serves the app', async ({
  request,
}) => {
  const cwd = fs.mkdtempSync(path.join(os.tmpdir(), 'budget-planner-'));
  const npm = (args: string) =>
    execSync(`npm ${args} --offline --ignore-scripts --silent`, { cwd });
  const tarball = npm(`pack "${path.join(__dirname, '..')}"`);
  npm(`install --prefix . ./${String(tarball).trim()}`);
  expect(fs.readdirSync(`${cwd}/node_modules`).sort()).toEqual([
    '.bin',
    '.package-lock.json',
    'offline-budget-planner',
  ]);

  const command = `${cwd}/node_modules/.bin/offline-budget-planner`;
  const run = (...args: string[]) =>
    spawnSync(command, args, { encoding: 'utf8', timeout: 30_000 });
  const server = spawn(command, { cwd });
  try {
    const [output] = await Promise.race(
      [server.stdout, server.stderr].map(stream => once(stream, 'data')),
    );
    test.skip(String(output).includes('in use'), 'The fixed port is taken.');
    const url = 'http://127.0.0.1:4871';
    expect(String(output)).toContain(url);

    const html = await (await request.get(`${url}/transfer/new`)).text();
    const script = html.match(/\/assets\/[^"]+\.js/)![0];
    await expect(await request.get(url + script)).toBeOK();
    expect((await request.get(`${url}/package.json`)).status()).toBe(404);

    expect(run()).toMatchObject({
      status: 1,
      stderr: expect.stringContaining('Port 4871 is in use'),
    });
    expect(run('--help').stdout).toContain(url);
    expect(run('--port').stderr).toContain('Unknown option: --port');
  } finally {
    server.kill();
    fs.rmSync(cwd, { recursive: true });
  }
});
