import { isDay } from '../../ledger/calendar';
import type { ReceiptContext } from './types';
import { DATE_LABEL, DEADLINE, MONTHS } from './words';

type Order = 'dmy' | 'mdy' | 'ymd';

/** One way to read a printed date: year, month and day. */
type Reading = [number, number, number];

const NUMERIC =
  /(?<![\d/]|\d[.-])(\d{4}|\d{1,2}) ?([./-]) ?(\d{1,2}) ?\2 ?(\d{4}|\d{1,2})(?![\d/]|[.,-]\d{1,2}(?![\d:]))/g;
const DAY_THEN_NAME =
  /(?<!\d)(\d{1,2})(?:st|nd|rd|th|er)?[ ./-]*(?:de )?([a-z]{3,9})[ .,/-]*(?:de )?(\d{4}|\d{2})(?![\d:]|[.,]\d)/g;
const NAME_THEN_DAY =
  /(?<![a-z])([a-z]{3,9})[ .]*(\d{1,2})(?:st|nd|rd|th)?[ ,]+(\d{4})(?!\d)/g;
const JAPANESE = /(令和)? ?(\d{1,4}) ?年 ?(\d{1,2}) ?月 ?(\d{1,2})/g;
const COMPACT = /(?<![\da-z])(20\d\d)(\d\d)(\d\d)(?!\d)/g;
const TIME = /\d[:h]\d\d/;

const YEAR_BEFORE_REIWA = 2018;

function dateOrderOf(locale: string): Order {
  const sample = new Intl.DateTimeFormat(`${locale}-u-ca-gregory-nu-latn`, {
    timeZone: 'UTC',
  }).format(Date.UTC(2033, 10, 22));
  if (sample.indexOf('33') < sample.indexOf('11')) {
    return 'ymd';
  }
  return sample.indexOf('11') < sample.indexOf('22') ? 'mdy' : 'dmy';
}

type Part = string | number | undefined;

function reading(year: Part, month: Part, day: Part): Reading {
  return [Number(year), Number(month), Number(day)];
}

function monthNumber(name = ''): number {
  return MONTHS.findIndex(month => month.test(name)) + 1;
}

/** The user's order comes first; the others serve when that gives no real day, as on a receipt from abroad. */
function numericReadings(match: RegExpMatchArray, order: Order): Reading[] {
  const [a, b, c] = [Number(match[1]), Number(match[3]), Number(match[4])];
  if (match[1]?.length === 4) {
    return [[a, b, c]];
  }
  if (match[4]?.length === 1) {
    return order === 'ymd' ? [[a, b, c]] : [];
  }
  const readings: Record<Order, Reading> = {
    dmy: [c, b, a],
    mdy: [c, a, b],
    ymd: [a, b, c],
  };
  return [readings[order], readings.dmy, readings.mdy];
}

function readingsIn(row: string, order: Order): Reading[] {
  // Without a label, eight digits are more likely a product code.
  const compact = DATE_LABEL.test(row) ? [...row.matchAll(COMPACT)] : [];
  return [
    ...compact.map(([, year, month, day]) => reading(year, month, day)),
    ...[...row.matchAll(JAPANESE)].map(([, era, year, month, day]) =>
      reading(Number(year) + (era ? YEAR_BEFORE_REIWA : 0), month, day),
    ),
    ...[...row.matchAll(NUMERIC)].flatMap(match =>
      numericReadings(match, order),
    ),
    ...[...row.matchAll(DAY_THEN_NAME)].map(([, day, name, year]) =>
      reading(year, monthNumber(name), day),
    ),
    ...[...row.matchAll(NAME_THEN_DAY)].map(([, name, day, year]) =>
      reading(year, monthNumber(name), day),
    ),
  ];
}

function toDay([year, month, day]: Reading): string {
  return [year < 100 ? 2000 + year : year, month, day]
    .map(part => String(part).padStart(2, '0'))
    .join('-');
}

/** A label or a time of day tells the purchase date from product codes and deadlines. */
function weightOf(row: string): number {
  return (
    Number(DATE_LABEL.test(row)) +
    Number(TIME.test(row)) -
    2 * Number(DEADLINE.test(row))
  );
}

/** The day of the purchase in folded rows: the best marked date, and of those the first. */
export function findDate(
  rows: readonly string[],
  { locale, today = '2099-12-31' }: ReceiptContext,
): string | null {
  const order = dateOrderOf(locale);
  const found = rows.flatMap(row =>
    readingsIn(row, order)
      .map(toDay)
      .filter(day => isDay(day) && day >= '2000-01-01' && day <= today)
      .map(day => ({ day, weight: weightOf(row) })),
  );
  const best = Math.max(...found.map(({ weight }) => weight));
  return found.find(({ weight }) => weight === best)?.day ?? null;
}
