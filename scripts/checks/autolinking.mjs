// Checks what a native build would link, then generates its glue code.
import assert from 'node:assert/strict';
import { execFileSync, execSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import overrides from '../../react-native.config.js';

const output = '.cache/codegen';
const config = JSON.parse(
  execSync('react-native config', { encoding: 'utf8' }),
);
/** @type {Record<string, { root?: string, platforms?: Record<string, null> }>} */
const ownSettings = overrides.dependencies;

for (const platform of ['android', 'ios']) {
  assert(config.project[platform], `No ${platform} project was found.`);
  const folder = path.join(output, platform);
  fs.rmSync(folder, { recursive: true, force: true });
  execFileSync(
    process.execPath,
    [
      'node_modules/react-native/scripts/generate-codegen-artifacts.js',
      ...['--path', '.', '--targetPlatform', platform, '--outputPath', folder],
    ],
    { stdio: 'inherit' },
  );
  const generated = fs.readdirSync(folder, { recursive: true }).join('\n');

  for (const name of Object.keys({ ...config.dependencies, ...ownSettings })) {
    const library = config.dependencies[name];
    const isLeftOut = ownSettings[name]?.platforms?.[platform] === null;
    assert.equal(
      Boolean(library?.platforms[platform]),
      !isLeftOut,
      `${name} should ${isLeftOut ? 'not ' : ''}be linked on ${platform}.`,
    );
    const spec = JSON.parse(
      fs.readFileSync(path.join(library.root, 'package.json'), 'utf8'),
    ).codegenConfig;
    if (spec && !spec.includesGeneratedCode && !isLeftOut) {
      assert(
        generated.includes(spec.name),
        `Codegen wrote nothing for ${name} on ${platform}.`,
      );
    }
  }
}
