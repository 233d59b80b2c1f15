import { decimalMarkOf } from '../ledger/money';
import type { Quote } from '../ledger/transferRates';

/** 1 EUR = 1.0875 USD */
export function describeQuote(quote: Quote, locale: string): string {
  const rate = quote.ratePerBase.replace('.', decimalMarkOf(locale));
  return `1 ${quote.base} = ${rate} ${quote.currency}`;
}
