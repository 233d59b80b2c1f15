import { createHash, randomUUID } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';

const root = path.join(import.meta.dirname, '..');
const cacheFolder = path.join(root, '.cache/worklets');

const appOrAnimatedLibrary =
  /^(?!.*\/node_modules\/).*\.tsx?$|\/node_modules\/(react-native-(reanimated|worklets|gesture-handler)|@shopify\/react-native-skia)\/.*\.(js|tsx?)$/;

// A directive, or a call whose callbacks the Babel plugin turns into worklets.
const holdsWorklets =
  /['"]worklet['"]|\b(useAnimated(Style|Props|Reaction|ScrollHandler)|useDerivedValue|useFrameCallback|with(Timing|Spring|Decay|Repeat|Callback)|(run|schedule)On(UI|Runtime)\w*|use\w+Gesture|Gesture\.\w+)(<.*>)?\(/;

/**
 * @param {string} code
 * @param {string} filename
 * @returns {Promise<string>}
 */
async function compile(code, filename) {
  const { default: babel } = await import('@babel/core');
  const result = await babel.transformAsync(code, {
    filename,
    configFile: false,
    babelrc: false,
    envName: 'production',
    parserOpts: {
      plugins: filename.endsWith('.ts')
        ? ['typescript']
        : ['typescript', 'jsx'],
    },
    plugins: [
      [
        'react-native-worklets/plugin',
        { omitNativeOnlyData: true, substituteWebPlatformChecks: true },
      ],
    ],
  });
  return result?.code ?? code;
}

/**
 * Without the worklets Babel plugin, animations and swipes silently do nothing.
 * Babel is slow, so it sees only the files that need it, and each only once.
 *
 * @returns {import('vite').Plugin}
 */
export function worklets() {
  const toolchain = createHash('sha256')
    .update(fs.readFileSync(import.meta.filename))
    .update(
      fs.readFileSync(
        path.join(root, 'node_modules/react-native-worklets/package.json'),
      ),
    );
  fs.mkdirSync(cacheFolder, { recursive: true });

  return {
    name: 'worklets',
    enforce: 'pre',
    transform: {
      filter: { id: appOrAnimatedLibrary, code: holdsWorklets },
      async handler(code, id) {
        const key = toolchain.copy().update(id).update(code).digest('hex');
        const cached = path.join(cacheFolder, key);
        if (!fs.existsSync(cached)) {
          // Renamed into place, so an interrupted build leaves no half file.
          const draft = path.join(cacheFolder, randomUUID());
          fs.writeFileSync(draft, await compile(code, id));
          fs.renameSync(draft, cached);
        }
        return { code: fs.readFileSync(cached, 'utf8'), map: null };
      },
    },
  };
}
