import { type Day, type DayRange, type Month } from '../ledger/calendar';
import { remember } from '../ledger/memo';
import { decimalMarkOf, formatMoney } from '../ledger/money';
import type { ExchangeRate } from '../ledger/schema';

interface Sign {
  /** Gives a positive value a plus. */
  signed?: boolean;
}

/** How figures and dates read in one locale, on screen and in the PDF. */
export interface Formats {
  locale: string;
  money: (minor: number, currency: string, sign?: Sign) => string;
  /** 12.5 reads "12.5%". One decimal at most. */
  percent: (percent: number, sign?: Sign) => string;
  number: (value: number) => string;
  /** 1 EUR = 1.0875 USD, with every digit that was typed. */
  rate: (rate: Omit<ExchangeRate, 'updatedAt'>) => string;
  /** Jan 6, 2027 */
  day: (day: Day) => string;
  /** Jan 6 */
  dayShort: (day: Day) => string;
  /** Wed, Jan 6, 2027 */
  dayLong: (day: Day) => string;
  /** Wed */
  weekdayShort: (day: Day) => string;
  /** January 2027 */
  month: (month: Month) => string;
  /** Jan */
  monthShort: (month: Month) => string;
  /** Jan 6 – Feb 5, 2027 */
  range: (range: DayRange) => string;
}

function dayFormat(
  locale: string,
  parts: Intl.DateTimeFormatOptions,
): (day: Day) => string {
  // Budget months are Gregorian, whatever calendar the region prefers.
  const format = new Intl.DateTimeFormat(locale, {
    ...parts,
    calendar: 'gregory',
    // A formatter keeps the zone that it was made in, and a phone travels.
    timeZone: 'UTC',
  });
  return day => format.format(Date.parse(`${day}T12:00:00Z`));
}

function monthFormat(
  locale: string,
  parts: Intl.DateTimeFormatOptions,
): (month: Month) => string {
  const format = dayFormat(locale, parts);
  return month => format(`${month}-15`);
}

function percentFormat(locale: string): Formats['percent'] {
  const format = new Intl.NumberFormat(locale, {
    style: 'percent',
    maximumFractionDigits: 1,
  });
  // The sign is added here: Hermes has no signDisplay, and a rounded zero has no sign.
  return (percent, { signed = false } = {}) => {
    const tenths = Math.round(Math.abs(percent) * 10);
    const plus = signed ? '+' : '';
    const sign = percent < 0 ? '-' : plus;
    return (tenths === 0 ? '' : sign) + format.format(tenths / 1000);
  };
}

function buildFormats(locale: string): Formats {
  const numbers = new Intl.NumberFormat(locale);
  const dayAndMonth = { day: 'numeric', month: 'short' } as const;
  const day = dayFormat(locale, { ...dayAndMonth, year: 'numeric' });
  const dayShort = dayFormat(locale, dayAndMonth);
  const yearComesFirst = day('2000-01-15').startsWith('2000');

  function range({ from, to }: DayRange): string {
    if (from === to) {
      return day(from);
    }
    if (from.slice(0, 4) !== to.slice(0, 4)) {
      return `${day(from)} – ${day(to)}`;
    }
    return yearComesFirst
      ? `${day(from)} – ${dayShort(to)}`
      : `${dayShort(from)} – ${day(to)}`;
  }

  return {
    locale,
    money: (minor, currency, sign) =>
      formatMoney(minor, currency, locale, sign),
    percent: percentFormat(locale),
    number: value => numbers.format(value),
    rate: ({ base, ratePerBase, currency }) =>
      `1 ${base} = ${ratePerBase.replace('.', decimalMarkOf(locale))} ${currency}`,
    day,
    dayShort,
    dayLong: dayFormat(locale, {
      ...dayAndMonth,
      year: 'numeric',
      weekday: 'short',
    }),
    weekdayShort: dayFormat(locale, { weekday: 'short' }),
    month: monthFormat(locale, { month: 'long', year: 'numeric' }),
    monthShort: monthFormat(locale, { month: 'short' }),
    range,
  };
}

const formatsByLocale = new Map<string, Formats>();

/** Made once per locale, because Intl's formatters are slow to construct. */
export function createFormats(locale: string): Formats {
  return remember(formatsByLocale, locale, () => buildFormats(locale));
}
