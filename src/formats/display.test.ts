import { describeInEachZone } from '../testing/timeZones';
import { createFormats } from './display';

const american = createFormats('en-US');
const german = createFormats('de-DE');

it('writes days and months in the order of the locale', () => {
  expect(american.day('2027-01-01')).toBe('Jan 1, 2027');
  expect(german.day('2026-12-31')).toBe('31. Dez. 2026');
  expect(american.dayLong('2027-01-06')).toBe('Wed, Jan 6, 2027');
  expect(german.month('2027-03')).toBe('März 2027');
  expect(american.monthShort('2027-03')).toBe('Mar');
});

describeInEachZone(() => {
  it('names the same day after the device has moved there', () => {
    expect(american.day('2027-01-01')).toBe('Jan 1, 2027');
  });
});

it('keeps the Gregorian year in a region with another calendar', () => {
  expect(createFormats('th-TH').month('2027-01')).toContain('2027');
});

it.each([
  ['en-US', '2027-01-06', '2027-01-06', 'Jan 6, 2027'],
  ['en-US', '2027-01-25', '2027-02-24', 'Jan 25 – Feb 24, 2027'],
  ['en-US', '2026-12-25', '2027-01-24', 'Dec 25, 2026 – Jan 24, 2027'],
  ['ja-JP', '2027-01-25', '2027-02-24', '2027年1月25日 – 2月24日'],
])('names each year of a range once: %s %s %s', (locale, from, to, text) => {
  expect(createFormats(locale).range({ from, to })).toBe(text);
});

it.each([
  [12.54, '+12.5%'],
  [-100, '-100%'],
  [0, '0%'],
  [-0.04, '0%'],
])('signs a change of %d as %s', (change, text) => {
  expect(american.percent(change, { signed: true })).toBe(text);
});

it('uses the marks of the locale', () => {
  expect(german.percent(12.5)).toBe('12,5\u00a0%');
  expect(german.number(12345)).toBe('12.345');
  expect(german.money(123456, 'EUR', { signed: true })).toBe(
    '+1.234,56\u00a0€',
  );
});
