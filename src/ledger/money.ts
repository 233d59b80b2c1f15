import { decimalsOf } from './currencies';
import { remember } from './memo';

export const MAX_AMOUNT_MINOR = 10 ** 13;

export function sum(amounts: Iterable<number>): number {
  let total = 0;
  for (const amount of amounts) {
    total += amount;
  }
  return total;
}

/** Divides by a positive number, rounding half away from zero. */
export function divideRounded(dividend: bigint, divisor: bigint): bigint {
  const half = dividend < 0n ? -divisor : divisor;
  return (2n * dividend + half) / (2n * divisor);
}

/** `amount * numerator / denominator` for whole numbers, rounded half away from zero. */
export function scaleAmount(
  amount: number,
  numerator: number,
  denominator: number,
): number {
  return Number(
    divideRounded(BigInt(amount) * BigInt(numerator), BigInt(denominator)),
  );
}

/**
 * Splits a total in proportion to the weights, by largest remainder, so that the
 * parts add up to it. All are whole and not negative; zero weights get nothing.
 */
export function apportion(total: number, weights: readonly number[]): number[] {
  const weightSum = sum(weights);
  if (weightSum === total || weightSum === 0) {
    return [...weights];
  }
  const divisor = BigInt(weightSum);
  const parts = weights.map((weight, index) => {
    const exact = BigInt(total) * BigInt(weight);
    return {
      index,
      share: Number(exact / divisor),
      rest: Number(exact % divisor),
    };
  });
  const leftOver = total - sum(parts.map(part => part.share));
  const byRest = [...parts].sort(
    (a, b) => b.rest - a.rest || a.index - b.index,
  );
  for (const part of byRest.slice(0, leftOver)) {
    part.share += 1;
  }
  return parts.map(part => part.share);
}

/** A whole number of tenths, hundredths and so on as decimal text, with no grouping. */
export function toDecimalText(
  scaled: number | bigint,
  decimals: number,
  mark: string,
): string {
  const sign = scaled < 0 ? '-' : '';
  const digits = String(scaled < 0 ? -scaled : scaled).padStart(
    decimals + 1,
    '0',
  );
  return decimals === 0
    ? sign + digits
    : sign + digits.slice(0, -decimals) + mark + digits.slice(-decimals);
}

const decimalMarks = new Map<string, '.' | ','>();

export function decimalMarkOf(locale: string): '.' | ',' {
  return remember(decimalMarks, locale, () =>
    new Intl.NumberFormat(locale).format(1.5).includes(',') ? ',' : '.',
  );
}

/** An amount as it would be typed into a field. */
export function amountToText(
  minor: number,
  currency: string,
  locale: string,
): string {
  return toDecimalText(minor, decimalsOf(currency), decimalMarkOf(locale));
}

const currencyFormats = new Map<string, Intl.NumberFormat>();
const ZERO_FRACTION = /0+(?=\D*$)/;

/** An amount for display. With `signed`, a positive one gets a plus. */
export function formatMoney(
  minor: number,
  currency: string,
  locale: string,
  { signed = false }: { signed?: boolean } = {},
): string {
  const decimals = decimalsOf(currency);
  const format = remember(
    currencyFormats,
    `${locale} ${currency}`,
    () =>
      new Intl.NumberFormat(locale, {
        style: 'currency',
        currency,
        minimumFractionDigits: decimals,
        maximumFractionDigits: decimals,
      }),
  );
  // Intl lays out the whole part alone and the fraction goes in as text, so no float is made.
  const [whole = '0', fraction] = toDecimalText(
    Math.abs(minor),
    decimals,
    '.',
  ).split('.');
  const showsSign = minor < 0 || (signed && minor > 0);
  // Hermes has no signDisplay and may drop the sign of zero, so -1 stands in for it.
  const laidOut =
    showsSign && whole === '0'
      ? format.format(-1).replace('1', '0')
      : format.format(showsSign ? -Number(whole) : Number(whole));
  const text = fraction ? laidOut.replace(ZERO_FRACTION, fraction) : laidOut;
  return showsSign && minor > 0 ? text.replace(/[-−]/, '+') : text;
}
