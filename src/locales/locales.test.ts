import { en } from './en';
import { i18n, LANGUAGES, pickLanguage } from './index';

const PLURAL = /_(zero|one|two|few|many|other)$/;

function flatten(texts: object, prefix = ''): [string, string][] {
  return Object.entries(texts).flatMap(([key, value]): [string, string][] =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flatten(value, `${prefix}${key}.`),
  );
}

/** A plural form may spell its number out, so `count` is optional there. */
function placeholders(key: string, text: string) {
  const names = [...text.matchAll(/{{\s*(\w+)/g)].map(match => match[1]);
  const mayOmitCount = PLURAL.test(key) && !key.endsWith('_other');
  return new Set(names.filter(name => !(mayOmitCount && name === 'count')));
}

const english = new Map(flatten(en));

describe.each(LANGUAGES)('$name', ({ code, texts }) => {
  const translated = flatten(texts);

  it('has every English key, in the plural forms of the language', () => {
    const forms = new Intl.PluralRules(code).resolvedOptions().pluralCategories;
    const expected = [...english.keys()].flatMap(key =>
      PLURAL.test(key)
        ? forms.map(form => key.replace(PLURAL, `_${form}`))
        : [key],
    );
    expect(new Set(translated.map(([key]) => key))).toEqual(new Set(expected));
  });

  it('keeps every placeholder and leaves no text empty', () => {
    for (const [key, text] of translated) {
      const source = english.get(key.replace(PLURAL, '_other')) ?? '';
      expect([key, text.trim() !== '', placeholders(key, text)]).toEqual([
        key,
        true,
        placeholders(key, source),
      ]);
    }
  });
});

it('counts in the chosen language', () => {
  const t = i18n.getFixedT('de');
  expect(t('common.entries', { count: 1 })).toBe('1 Buchung');
  expect(t('common.entries', { count: 1200 })).toBe('1.200 Buchungen');
});

it.each([
  [['de-AT', 'en'], 'de'],
  [['tlh', 'DE_ch'], 'de'],
  [['en-GB', 'de'], 'en'],
  [['tlh'], 'en'],
  [[], 'en'],
])('picks from %j the language %s', (languages, expected) => {
  expect(pickLanguage(languages)).toBe(expected);
});
