// Takes away what Node has and the phone's engine lacks, so that code which
// would fail only on a phone fails here too.
const missing = [
  [globalThis, ['TextDecoder', 'structuredClone']],
  [Intl, ['PluralRules', 'DisplayNames', 'RelativeTimeFormat', 'ListFormat']],
  [Intl.NumberFormat.prototype, ['formatToParts']],
  [Array.prototype, ['toSorted']],
  [Object, ['groupBy']],
];
for (const [owner, names] of missing) {
  for (const name of names) {
    delete owner[name];
  }
}

Intl.NumberFormat = class extends Intl.NumberFormat {
  constructor(locales, options) {
    if (options?.notation === 'compact' || options?.signDisplay) {
      throw new RangeError('Hermes has no compact notation or signDisplay');
    }
    super(locales, options);
  }

  get format() {
    const format = super.format;
    return value => {
      if (typeof value === 'bigint') {
        throw new TypeError('Hermes cannot format a BigInt');
      }
      return format(value);
    };
  }
};

// As src/app/polyfills.ts does on the phone.
require('intl-pluralrules');
