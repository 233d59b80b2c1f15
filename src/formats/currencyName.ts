import { remember } from '../ledger/memo';

const names = new Map<string, string>();

/** A currency's name in a locale. Hermes has no `Intl.DisplayNames`, so it is cut from a spelled-out amount. */
export function currencyName(currency: string, locale: string): string {
  return remember(names, `${locale} ${currency}`, () =>
    new Intl.NumberFormat(locale, {
      style: 'currency',
      currency,
      currencyDisplay: 'name',
      minimumFractionDigits: 0,
      maximumFractionDigits: 0,
    })
      .format(1)
      .replace('1', '')
      .trim()
      .replace(/^./, initial => initial.toUpperCase()),
  );
}
