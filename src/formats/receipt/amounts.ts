import { parseAmount } from '../../ledger/amountInput';
import { decimalsOf } from '../../ledger/currencies';

/** Neither side of an amount may carry on into a longer number, a date, a time or a percentage. */
const START = "(?<!\\d|\\d[.,/:'-])";
const END = '(?!\\d|[.,/:-]\\d| ?[%点])';

/** Spaces group thousands only before a decimal comma; otherwise "2 150.00" is a count and a price. */
const UNITS = "(\\d{1,3}(?:[.,']\\d{3})+|\\d{1,3}(?: \\d{3})+(?=,)|\\d+)";

const WHOLE = new RegExp(
  `${START}(?<![a-z]{4}|#)(\\d{1,3}(?:[.,'] ?\\d{3})+|\\d{1,7})${END}`,
  'g',
);

/** The amounts in a piece of text, from left to right, in minor units and without their signs. */
export type AmountFinder = (text: string) => number[];

/**
 * Where a receipt prints decimals, only numbers that have them are money. Where it prints
 * none (yen, or forints and pesos in practice) whole numbers are.
 */
export function amountFinderFor(
  rows: readonly string[],
  currency: string,
): AmountFinder {
  const decimals = decimalsOf(currency);
  const fractional = new RegExp(
    `${START}${UNITS} ?[.,€] ?(\\d{${decimals}})${END}`,
    'g',
  );
  const pattern =
    decimals > 0 && rows.some(row => row.match(fractional))
      ? fractional
      : WHOLE;
  return text =>
    [...text.matchAll(pattern)].flatMap(([, units = '', fraction]) => {
      const digits = units.replace(/\D/g, '');
      const amount = parseAmount(
        fraction ? `${digits}.${fraction}` : digits,
        currency,
        'en',
      );
      return amount.ok ? [amount.minor] : [];
    });
}
