import countryToCurrency from 'country-to-currency';
import type { DeviceLocale } from './types';

const currencies: Partial<Record<string, string>> = countryToCurrency;

export function readDeviceLocale(): DeviceLocale {
  // A bare language such as `ja` stands for its most likely region.
  const region = new Intl.Locale(navigator.language).maximize().region ?? 'US';
  return {
    languages: navigator.languages.map(tag => new Intl.Locale(tag).language),
    region,
    currency: currencies[region] ?? null,
  };
}
