// Imports run down this list, never up.
const layers = [
  'app',
  'screens',
  'components',
  'state',
  'services',
  'formats',
  'ledger',
];
const pureLayers = ['formats', 'ledger'];
const tests = ['*.test.{ts,tsx}', 'src/testing/**', 'e2e/**', 'jest/**'];

const folders = (names, message) => ({
  group: names.map(name => `../**/${name}`),
  message,
});

function importLimits(layer) {
  const above = layers.slice(0, layers.indexOf(layer));
  const limits = [
    folders(
      [...above, 'testing'],
      `Imports run down only: ${layers.join(' > ')}.`,
    ),
  ];
  if (layer === 'components') {
    limits.push(folders(['state'], 'Shared components know no store.'));
  }
  if (pureLayers.includes(layer)) {
    limits.push(folders(['theme', 'locales'], `${layer}/ knows no UI.`), {
      group: ['react*', '@react*', '@reduxjs', 'redux*', 'i18next'],
      message: `${layer}/ is pure: no React, store or translations.`,
    });
  }
  return limits;
}

const clockReads = [
  'NewExpression[callee.name="Date"][arguments.length=0]',
  'MemberExpression[object.name="Date"][property.name="now"]',
  'CallExpression[callee.name="dayjs"][arguments.length=0]',
  'CallExpression[callee.object.name="dayjs"][callee.property.name="utc"][arguments.length=0]',
];

const absentOnPhones = [
  'window',
  'document',
  'navigator',
  'location',
  'localStorage',
  'indexedDB',
  'TextDecoder',
  'structuredClone',
  'Buffer',
];

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['/dist', '/android', '/ios', '/coverage'],
  reportUnusedDisableDirectives: true,
  env: { es2022: true },
  rules: {
    // `void promise` marks a promise that is left running on purpose.
    'no-void': 'off',
  },
  overrides: [
    {
      files: ['*.mjs'],
      env: { node: true },
      parserOptions: { ecmaVersion: 'latest', sourceType: 'module' },
      rules: { 'no-undef': 'off' },
    },
    {
      files: ['*.{ts,tsx}'],
      rules: { '@typescript-eslint/no-explicit-any': 'error' },
    },
    {
      files: ['*.{ts,tsx}'],
      excludedFiles: tests,
      rules: {
        '@typescript-eslint/explicit-function-return-type': [
          'error',
          { allowExpressions: true },
        ],
      },
    },
    {
      files: ['src/**'],
      excludedFiles: tests,
      plugins: ['i18next'],
      rules: {
        'no-console': 'error',
        'i18next/no-literal-string': [
          'error',
          { mode: 'jsx-text-only', words: { exclude: [/^\P{L}+$/u] } },
        ],
        'no-restricted-syntax': [
          'error',
          {
            selector:
              'JSXAttribute[name.name=/^(aria-label|label|title|subtitle|placeholder|message|hint|.*(Label|Title|Hint))$/] > Literal[value=/[A-Za-z]{2}/]',
            message: 'Translate this text.',
          },
        ],
      },
    },
    {
      files: ['src/**'],
      excludedFiles: [...tests, '*.web.{ts,tsx}'],
      rules: {
        'no-restricted-globals': [
          'error',
          ...absentOnPhones.map(name => ({
            name,
            message: 'Phones lack it: use it in a .web file only.',
          })),
        ],
      },
    },
    ...layers.map(layer => ({
      files: [`src/${layer}/**`],
      excludedFiles: tests,
      rules: {
        'no-restricted-imports': ['error', { patterns: importLimits(layer) }],
      },
    })),
    {
      files: pureLayers.map(layer => `src/${layer}/**`),
      excludedFiles: tests,
      rules: {
        'no-restricted-syntax': [
          'error',
          {
            selector: clockReads.join(', '),
            message: 'Pure code reads no clock: take the date as an argument.',
          },
        ],
      },
    },
  ],
};
