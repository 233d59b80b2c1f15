import { spawnSync } from 'node:child_process';
import fs from 'node:fs';
import { findChromium, HEADLESS_SHELL } from '../chromium.mjs';

const configured = process.env.CHROMIUM_PATH;
if (configured && !fs.existsSync(configured)) {
  console.error(`CHROMIUM_PATH names ${configured}, which does not exist.`);
  process.exit(1);
}

// A person's own browser will do, but CI is worth the quicker one.
const found = findChromium();
const isSlow = !configured && !found?.endsWith(HEADLESS_SHELL);
if (!found || (process.env.CI && isSlow)) {
  const asRoot = process.getuid?.() === 0 ? '' : 'sudo -n ';
  const apt = `${asRoot}env DEBIAN_FRONTEND=noninteractive apt-get -qq`;
  // Each step may fail alone: a package list can be out of reach, and only Debian has the shell.
  for (const step of [
    'update',
    'install chromium',
    `install ${HEADLESS_SHELL}`,
  ]) {
    spawnSync(`${apt} -y ${step}`, { shell: true, stdio: 'inherit' });
  }
}

if (!findChromium()) {
  console.error(
    'The browser flows need Chromium or Chrome, and apt could not install it. ' +
      'Install one and put it on PATH, or set CHROMIUM_PATH to it.',
  );
  process.exit(1);
}
