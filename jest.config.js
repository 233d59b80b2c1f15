// These ship ES modules only, or have React Native resolve to them.
const esmPackages = [
  'uuid',
  '@noble',
  '@reduxjs',
  'immer',
  'react-redux',
  'redux',
  'reselect',
];
const nativePackages = [
  'react-native',
  '@react-native',
  '@react-navigation',
  '@shopify',
  '@notifee',
  '@dr.pogodin',
  'nanoid',
  'standard-navigation',
];
const compileOnly = prefixes => [
  `/node_modules/(?!.*node_modules/)(?!${prefixes.join('|')})`,
];

const shared = {
  modulePathIgnorePatterns: [
    '<rootDir>/(.cache|dist|android|ios|bench/peer/node_modules)/',
  ],
  cacheDirectory: '<rootDir>/.cache/jest',
  setupFilesAfterEnv: ['<rootDir>/jest/hermes.js', '<rootDir>/jest/seed.js'],
};

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...shared,
      displayName: 'logic',
      testMatch: ['**/*.test.ts'],
      globals: { __DEV__: true },
      transform: {
        '\\.(m?js|tsx?)$': [
          'babel-jest',
          {
            configFile: false,
            presets: ['@babel/preset-typescript'],
            plugins: [
              '@babel/plugin-transform-export-namespace-from',
              '@babel/plugin-transform-modules-commonjs',
            ],
          },
        ],
      },
      transformIgnorePatterns: compileOnly(['uuid', '@noble']),
    },
    {
      ...shared,
      displayName: 'components',
      preset: '@react-native/jest-preset',
      testMatch: ['**/*.test.tsx'],
      resolver: 'react-native-reanimated/jest/resolver',
      setupFiles: [
        'react-native-gesture-handler/jestSetup',
        '@shopify/flash-list/jestSetup',
      ],
      transform: {
        '\\.mjs$': 'babel-jest',
        '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer',
      },
      transformIgnorePatterns: compileOnly([...esmPackages, ...nativePackages]),
    },
  ],
};
