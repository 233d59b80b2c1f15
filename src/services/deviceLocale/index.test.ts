import * as phone from '.';
import * as browser from './index.web';

jest.mock('country-to-currency', () => ({ CH: 'CHF', JP: 'JPY', PT: 'EUR' }));
jest.mock('react-native-localize', () => ({
  getLocales: () => [{ languageCode: 'fr' }, { languageCode: 'de' }],
  getCountry: () => 'CH',
  getCurrencies: () => ['CHF', 'EUR'],
}));

test('a phone gives its languages in order, its region and its first currency', () => {
  expect(phone.readDeviceLocale()).toEqual({
    languages: ['fr', 'de'],
    region: 'CH',
    currency: 'CHF',
  });
});

test.each([
  [['de-CH', 'en-US'], ['de', 'en'], 'CH', 'CHF'],
  [['ja'], ['ja'], 'JP', 'JPY'],
  [['pt-PT'], ['pt'], 'PT', 'EUR'],
  [['es-419'], ['es'], '419', null],
])('a browser set to %j', (tags, languages, region, currency) => {
  Object.defineProperty(globalThis, 'navigator', {
    configurable: true,
    value: { language: tags[0], languages: tags },
  });
  expect(browser.readDeviceLocale()).toEqual({ languages, region, currency });
});
