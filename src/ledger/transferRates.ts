import { decimalsOf } from './currencies';
import { divideRounded, toDecimalText } from './money';
import { convert, findConversion, powerOfTen, type Ratio } from './rates';
import type { ExchangeRate } from './schema';

const SIGNIFICANT_DIGITS = 6;
/** Wider than a bank's margin, and far narrower than a slipped decimal. */
const FAR_PERCENT = 10n;

export interface Money {
  minor: number;
  currency: string;
}

type Quote = Omit<ExchangeRate, 'updatedAt'>;

export interface RateCheck {
  /** What the two amounts imply. */
  implied: Quote;
  /** What the stored rates say, the same way round. */
  stored: Quote | null;
  far: boolean;
  /** The stored rates would not give this received amount. */
  isNew: boolean;
}

function ratioOf(base: Money, other: Money): Ratio {
  return {
    numerator: BigInt(other.minor) * powerOfTen(decimalsOf(base.currency)),
    denominator: BigInt(base.minor) * powerOfTen(decimalsOf(other.currency)),
  };
}

function ratioToText({ numerator, denominator }: Ratio): string {
  const enough = denominator * powerOfTen(SIGNIFICANT_DIGITS - 1);
  let decimals = 0;
  while (numerator * powerOfTen(decimals) < enough) {
    decimals += 1;
  }
  const scaled = divideRounded(numerator * powerOfTen(decimals), denominator);
  const text = toDecimalText(scaled, decimals, '.');
  return decimals === 0 ? text : text.replace(/\.?0+$/, '');
}

function areFarApart(a: Ratio, b: Ratio): boolean {
  const [x, y] = [a.numerator * b.denominator, b.numerator * a.denominator];
  const limit = 100n + FAR_PERCENT;
  return x * 100n > y * limit || y * 100n > x * limit;
}

/** The way round in which the user typed the pair's rate, or else the way that gives one or more. */
function baseFirst(
  rates: readonly ExchangeRate[],
  sent: Money,
  received: Money,
): [Money, Money] {
  const legs = findConversion(rates, sent.currency, received.currency)?.rates;
  const { numerator, denominator } = ratioOf(sent, received);
  const sentIsBase =
    legs?.length === 1
      ? legs[0]?.base === sent.currency
      : numerator >= denominator;
  return sentIsBase ? [sent, received] : [received, sent];
}

/** Holds two amounts against the stored rates. Null in one currency, or while an amount is missing. */
export function checkRate(
  rates: readonly ExchangeRate[],
  sent: Money,
  received: Money,
): RateCheck | null {
  if (sent.currency === received.currency || !sent.minor || !received.minor) {
    return null;
  }
  const [base, other] = baseFirst(rates, sent, received);
  const quote = (ratio: Ratio): Quote => ({
    base: base.currency,
    currency: other.currency,
    ratePerBase: ratioToText(ratio),
  });
  const implied = ratioOf(base, other);
  const stored = findConversion(rates, base.currency, other.currency);
  const isNew =
    convert(sent.minor, sent.currency, received.currency, rates) !==
    received.minor;
  return {
    implied: quote(implied),
    stored: stored && quote(stored),
    // Rounding alone can move the rate of a tiny amount a long way.
    far: isNew && stored !== null && areFarApart(implied, stored),
    isNew,
  };
}
