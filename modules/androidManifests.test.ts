import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { XMLParser } from 'fast-xml-parser';
import { strFromU8, unzipSync } from 'fflate';

/** All that a release may ask for. docs/phones.md says why. */
const EXPECTED = [
  'ACCESS_NETWORK_STATE',
  'CAMERA',
  'FOREGROUND_SERVICE',
  'POST_NOTIFICATIONS',
  'RECEIVE_BOOT_COMPLETED',
  'USE_BIOMETRIC',
  'USE_FINGERPRINT',
  'VIBRATE',
  'WAKE_LOCK',
];

type Linked = Record<
  string,
  { platforms: { android?: { sourceDir: string } | null; ios?: object | null } }
>;

const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
});
const ours = (path: string) => readFileSync(`android/app/src/${path}`, 'utf8');

function permissionsIn(xml: string) {
  const manifest = parser.parse(xml).manifest;
  return [manifest['uses-permission'], manifest['uses-permission-sdk-23']]
    .flat()
    .filter(Boolean)
    .map(({ name, node }) => ({
      name: name.replace('android.permission.', ''),
      removed: node === 'remove',
    }));
}

/** A library's manifests, those inside the archives that it ships included. */
function manifestsUnder(folder: string): string[] {
  return readdirSync(folder, { recursive: true, encoding: 'utf8' }).flatMap(
    path => {
      if (/(^|[\\/])(build|debug)[\\/]/.test(path)) return [];
      const file = join(folder, path);
      if (/AndroidManifest\w*\.xml$/.test(path))
        return [readFileSync(file, 'utf8')];
      if (!path.endsWith('.aar')) return [];
      const filter = ({ name }: { name: string }) =>
        name === 'AndroidManifest.xml';
      return Object.values(unzipSync(readFileSync(file), { filter })).map(
        bytes => strFromU8(bytes),
      );
    },
  );
}

const linked: Linked = JSON.parse(
  execFileSync(
    process.execPath,
    ['node_modules/react-native/cli.js', 'config'],
    { encoding: 'utf8' },
  ),
).dependencies;
const removed = permissionsIn(ours('release/AndroidManifest.xml'))
  .filter(permission => permission.removed)
  .map(permission => permission.name);

test('a release asks for the expected permissions and no others', () => {
  const libraries = Object.values(linked).flatMap(({ platforms }) =>
    platforms.android ? manifestsUnder(platforms.android.sourceDir) : [],
  );
  const asked = [
    ours('main/AndroidManifest.xml'),
    ours('release/AndroidManifest.xml'),
    ...libraries,
  ]
    .flatMap(permissionsIn)
    .map(permission => permission.name)
    .filter(name => !removed.includes(name));
  expect([...new Set(asked)].sort()).toEqual(EXPECTED);
});

test('INTERNET is removed from a release, whichever library asks for it', () => {
  expect(removed).toContain('INTERNET');
});

test('nothing goes into a backup or over to a new phone', () => {
  expect(
    parser.parse(ours('main/AndroidManifest.xml')).manifest.application,
  ).toMatchObject({
    allowBackup: 'false',
    dataExtractionRules: '@xml/data_extraction_rules',
  });
  const everything = {
    exclude: ['root', 'file', 'database', 'sharedpref', 'external'].map(
      domain => ({ domain, path: '.' }),
    ),
  };
  expect(parser.parse(ours('main/res/xml/data_extraction_rules.xml'))).toEqual({
    'data-extraction-rules': {
      'cloud-backup': everything,
      'device-transfer': everything,
    },
  });
});

test('our module is linked on both platforms, and ML Kit on Android only', () => {
  expect(linked['device-support']?.platforms).toEqual({
    android: expect.objectContaining({ libraryName: 'DeviceSupportSpec' }),
    ios: expect.objectContaining({ podspecPath: expect.any(String) }),
  });
  expect(linked['@react-native-ml-kit/text-recognition']?.platforms).toEqual({
    android: expect.objectContaining({ sourceDir: expect.any(String) }),
    ios: null,
  });
});
