import { getCountry, getCurrencies, getLocales } from 'react-native-localize';
import type { DeviceLocale } from './types';

export function readDeviceLocale(): DeviceLocale {
  return {
    languages: getLocales().map(locale => locale.languageCode),
    region: getCountry(),
    currency: getCurrencies()[0] ?? null,
  };
}
