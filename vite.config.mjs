import path from 'node:path';
import { defineConfig } from 'vite';
import { worklets } from './web/worklets.mjs';

const here = file => path.join(import.meta.dirname, file);
const extensions = ['.tsx', '.ts', '.mjs', '.js', '.jsx'];

export default defineConfig({
  root: here('web'),
  cacheDir: here('.cache/vite'),
  logLevel: 'warn',
  plugins: [worklets()],
  define: { global: 'globalThis', __DEV__: 'false', 'process.env': '{}' },
  resolve: {
    extensions: [
      ...extensions.map(extension => `.web${extension}`),
      ...extensions,
      '.json',
    ],
    alias: [
      { find: /^react-native$/, replacement: 'react-native-web' },
      {
        find: /^react-native-linear-gradient$/,
        replacement: 'react-native-web-linear-gradient',
      },
      {
        find: /^(@react-native\/assets-registry\/registry|react-native\/Libraries\/Image\/AssetRegistry)$/,
        replacement: 'react-native-web/dist/modules/AssetRegistry',
      },
    ],
  },
  build: {
    outDir: here('dist/web'),
    emptyOutDir: true,
    assetsInlineLimit: 0,
    reportCompressedSize: false,
    chunkSizeWarningLimit: 4000,
    rolldownOptions: {
      // React Native libraries ship JSX in .js files.
      moduleTypes: { '.js': 'jsx' },
      checks: { moduleLevelDirective: false, bundlerTimings: false },
      // Skia's loader names these for Node, and never loads them in a browser.
      external: (id, importer) =>
        ['fs', 'path'].includes(id) && importer?.includes('canvaskit-wasm'),
    },
  },
});
