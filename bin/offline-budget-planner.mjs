#!/usr/bin/env node
import fs from 'node:fs';
import { serve } from '../scripts/server.mjs';

// Browsers keep data per address, so another port would look like lost data.
const PORT = 4871;

const HELP = `Usage: offline-budget-planner [--help | --version]

Serves Budget Planner to this computer only, at http://127.0.0.1:${PORT}.
Your browser keeps the data under that address, so the port is fixed.`;

/** @param {string} message */
function fail(message) {
  console.error(message);
  process.exitCode = 1;
}

/** @returns {Promise<void>} */
async function start() {
  try {
    const { url } = await serve(PORT);
    console.log(`Budget Planner is running at ${url}`);
    console.log('Open that address in a browser. Press Ctrl+C to stop.');
  } catch (error) {
    const { code, message } = /** @type {NodeJS.ErrnoException} */ (error);
    fail(
      code === 'EADDRINUSE'
        ? `Port ${PORT} is in use, perhaps by another copy of Budget Planner. ` +
            'Close that program and try again. Your data belongs to this port, so no other is used.'
        : message,
    );
  }
}

const option = process.argv.slice(2).join(' ');
if (option === '') {
  await start();
} else if (['--help', '-h'].includes(option)) {
  console.log(HELP);
} else if (['--version', '-v'].includes(option)) {
  const manifest = new URL('../package.json', import.meta.url);
  console.log(JSON.parse(fs.readFileSync(manifest, 'utf8')).version);
} else {
  fail(`Unknown option: ${option}\n\n${HELP}`);
}
