import type { Day } from './calendar';
import { isTransfer } from './entries';
import { currencyOf, type Ledger } from './ledger';
import { sum } from './money';
import { type EntryFilter, findEntries } from './search';
import { valueParts } from './valuation';

/**
 * Income less expenses among a day's matches: in their own currency if they share one,
 * else in the base currency. Null if there are only transfers, or a rate is missing.
 */
export function dayNet(
  ledger: Ledger,
  filter: EntryFilter,
  day: Day,
): { minor: number; currency: string } | null {
  const range = { from: day, to: day };
  const parts = findEntries(ledger, { ...filter, range }).flatMap(entry =>
    isTransfer(entry)
      ? []
      : {
          categoryId: entry.categoryId,
          currency: currencyOf(ledger, entry.accountId),
          minor: entry.amountMinor,
          sign: entry.kind === 'income' ? 1 : -1,
        },
  );
  const currency = parts[0]?.currency;
  if (!currency) {
    return null;
  }
  if (parts.every(part => part.currency === currency)) {
    return { minor: sum(parts.map(part => part.sign * part.minor)), currency };
  }
  const values = valueParts(ledger, parts).flatMap(({ sign, baseMinor }) =>
    baseMinor === null ? [] : sign * baseMinor,
  );
  return values.length === parts.length
    ? { minor: sum(values), currency: ledger.settings.baseCurrency }
    : null;
}
