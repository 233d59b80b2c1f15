import { execSync } from 'node:child_process';
import fs from 'node:fs';
import { findChromium } from '../chromium.mjs';

const configured = process.env.CHROMIUM_PATH;
if (configured && !fs.existsSync(configured)) {
  console.error(`CHROMIUM_PATH names ${configured}, which does not exist.`);
  process.exit(1);
}

if (!findChromium()) {
  const asRoot = process.getuid?.() === 0 ? '' : 'sudo -n ';
  const apt = `${asRoot}env DEBIAN_FRONTEND=noninteractive apt-get -qq`;
  try {
    execSync(`${apt} update && ${apt} install -y chromium`, {
      stdio: 'inherit',
    });
  } catch {
    console.error(
      'The browser flows need Chromium or Chrome, and apt could not install it. ' +
        'Install one and put it on PATH, or set CHROMIUM_PATH to it.',
    );
    process.exit(1);
  }
}
