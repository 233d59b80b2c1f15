import fs from 'node:fs';
import path from 'node:path';

/** Chromium without its window, whose toolbar alone costs over a second of CPU a test. */
export const HEADLESS_SHELL = 'chromium-headless-shell';

const commands = [
  HEADLESS_SHELL,
  'chromium',
  'chromium-browser',
  'google-chrome',
  'google-chrome-stable',
];
const macApps = ['Chromium', 'Google Chrome'];

/** Keeps the browser itself off the network. */
export const chromiumFlags = [
  '--disable-quic',
  '--no-first-run',
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-sync',
];

/** @returns {string | undefined} */
export function findChromium() {
  const folders = (process.env.PATH ?? '').split(path.delimiter);
  return (
    process.env.CHROMIUM_PATH ??
    [
      ...commands.flatMap(name => folders.map(dir => path.join(dir, name))),
      ...macApps.map(app => `/Applications/${app}.app/Contents/MacOS/${app}`),
    ].find(file => fs.existsSync(file))
  );
}
