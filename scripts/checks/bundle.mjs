// Builds a phone's release bundle the way Gradle and Xcode do: Metro, then hermesc.
import { execFileSync, execSync } from 'node:child_process';
import fs from 'node:fs';
import { SKIPPED } from './exitCodes.mjs';

/** @type {Record<string, string>} */
const compilers = {
  linux: 'linux64-bin/hermesc',
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const platform = process.argv[2];
const folder = `.cache/bundles/${platform}`;
const bundle = `${folder}/index.bundle`;
fs.rmSync(folder, { recursive: true, force: true });
fs.mkdirSync(folder, { recursive: true });

execSync(
  `react-native bundle --platform ${platform} --dev false --minify false ` +
    `--entry-file index.js --bundle-output ${bundle} --assets-dest ${folder}`,
  { stdio: 'inherit' },
);
if (process.platform === 'linux' && process.arch !== 'x64') {
  console.log(`Metro passed, but hermesc has no build for ${process.arch}.`);
  process.exit(SKIPPED);
}
execFileSync(
  `node_modules/hermes-compiler/hermesc/${compilers[process.platform]}`,
  ['-O', '-w', '-emit-binary', '-out', `${bundle}.hbc`, bundle],
  { stdio: 'inherit' },
);
