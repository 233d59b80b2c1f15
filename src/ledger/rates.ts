import { decimalsOf } from './currencies';
import type { Ledger } from './ledger';
import { memoise, remember } from './memo';
import { divideRounded } from './money';
import type { ExchangeRate } from './schema';
import { compareText } from './text';

/** An exact rate: `numerator / denominator` units of one currency for a unit of another. */
export interface Ratio {
  numerator: bigint;
  denominator: bigint;
}

export interface Conversion extends Ratio {
  /** The stored rates that it rests on: none, one, or two through a third currency. */
  rates: ExchangeRate[];
}

/** There is one rate for a pair of currencies, whichever way round it was typed. */
export function pairKey({
  currency,
  base,
}: Pick<ExchangeRate, 'currency' | 'base'>): string {
  return [currency, base].sort().join('/');
}

function ownRate(
  rates: readonly ExchangeRate[],
  from: string,
  to: string,
): Conversion | null {
  const rate = rates.find(
    ({ base, currency }) =>
      (base === from && currency === to) || (base === to && currency === from),
  );
  if (!rate) {
    return null;
  }
  const [whole = '', fraction = ''] = rate.ratePerBase.split('.');
  const [digits, scale] = [
    BigInt(whole + fraction),
    powerOfTen(fraction.length),
  ];
  return rate.base === from
    ? { numerator: digits, denominator: scale, rates: [rate] }
    : { numerator: scale, denominator: digits, rates: [rate] };
}

const conversions = memoise<
  readonly ExchangeRate[],
  Map<string, Conversion | null>
>(() => new Map());

/** The pair's own rate, else one through the most recently updated third currency. */
export function findConversion(
  rates: readonly ExchangeRate[],
  from: string,
  to: string,
): Conversion | null {
  if (from === to) {
    return { numerator: 1n, denominator: 1n, rates: [] };
  }
  return remember(
    conversions(rates),
    from + to,
    () => ownRate(rates, from, to) ?? crossRate(rates, from, to),
  );
}

function crossRate(
  rates: readonly ExchangeRate[],
  from: string,
  to: string,
): Conversion | null {
  const thirds = new Set(rates.flatMap(rate => [rate.base, rate.currency]));
  const routes = [...thirds].flatMap(third => {
    const [first, second] = [
      ownRate(rates, from, third),
      ownRate(rates, third, to),
    ];
    if (!first || !second) {
      return [];
    }
    const legs = [...first.rates, ...second.rates];
    const conversion = {
      numerator: first.numerator * second.numerator,
      denominator: first.denominator * second.denominator,
      rates: legs,
    };
    return [
      {
        third,
        conversion,
        updated: Math.max(...legs.map(leg => Date.parse(leg.updatedAt))),
      },
    ];
  });
  routes.sort((a, b) => b.updated - a.updated || compareText(a.third, b.third));
  return routes[0]?.conversion ?? null;
}

// Babel turns ** into Math.pow, which rejects a bigint.
export function powerOfTen(exponent: number): bigint {
  return BigInt('1'.padEnd(exponent + 1, '0'));
}

/** Exact, rounded half away from zero. Null without a rate, or if the result is too large to be exact. */
export function convert(
  minor: number,
  from: string,
  to: string,
  rates: readonly ExchangeRate[],
): number | null {
  if (from === to) {
    return minor;
  }
  const ratio = findConversion(rates, from, to);
  if (!ratio) {
    return null;
  }
  const converted = Number(
    divideRounded(
      BigInt(minor) * ratio.numerator * powerOfTen(decimalsOf(to)),
      ratio.denominator * powerOfTen(decimalsOf(from)),
    ),
  );
  return Number.isSafeInteger(converted) ? converted : null;
}

/** The stored rates that value these currencies in the base currency. */
export function ratesUsed(
  currencies: Iterable<string>,
  base: string,
  rates: readonly ExchangeRate[],
): ExchangeRate[] {
  const used = [...currencies].flatMap(
    currency => findConversion(rates, currency, base)?.rates ?? [],
  );
  return [...new Set(used)].sort((a, b) => compareText(pairKey(a), pairKey(b)));
}

/** The currencies of accounts and limits that cannot be valued in the base currency. */
export function currenciesWithoutRate(ledger: Ledger): string[] {
  const { accounts, budgets, exchangeRates, settings } = ledger;
  const used = new Set(
    [...accounts, ...budgets].map(record => record.currency),
  );
  return [...used]
    .filter(
      currency =>
        !findConversion(exchangeRates, currency, settings.baseCurrency),
    )
    .sort();
}
