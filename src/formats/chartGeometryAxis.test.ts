import fc from 'fast-check';
import { niceTicks, shortAmount } from './chartGeometryAxis';

const SUFFIXES = 'k|M|B';

it.each([
  [0, 0, [0]],
  [0, 3, [0, 1, 2, 3]],
  [0, 383_651, [0, 100_000, 200_000, 300_000, 400_000]],
  [-120, 260, [-200, -100, 0, 100, 200, 300]],
  [-40, -40, [-40, -30, -20, -10, 0]],
  [2010, 2090, [2000, 2020, 2040, 2060, 2080, 2100]],
])('spans %d to %d with round ticks', (min, max, ticks) => {
  expect(niceTicks(min, max)).toEqual(ticks);
});

it('covers any span with a few whole ticks that read differently', () => {
  const anyAmount = fc.oneof(
    fc.integer({ min: -50, max: 50 }),
    fc.integer({ min: -1e14, max: 1e14 }),
  );
  fc.assert(
    fc.property(anyAmount, anyAmount, (from, length) => {
      const to = from + Math.abs(length);
      const ticks = niceTicks(from, to);
      expect(ticks[0]).toBeLessThanOrEqual(from);
      expect(ticks.at(-1)).toBeGreaterThanOrEqual(to);
      expect(ticks.length).toBeLessThanOrEqual(7);
      expect(ticks.every(Number.isSafeInteger)).toBe(true);
      const labels = ticks.map(tick =>
        shortAmount(tick, 'EUR', 'en', SUFFIXES),
      );
      expect(new Set(labels).size).toBe(ticks.length);
    }),
  );
});

it.each([
  [0, 'EUR', 'en', '0'],
  [50, 'EUR', 'en', '0.5'],
  [50_000, 'EUR', 'en', '500'],
  [120_000, 'EUR', 'en', '1.2k'],
  [-120_000, 'EUR', 'de', '-1,2k'],
  [100, 'JPY', 'en', '100'],
  [120_000, 'JPY', 'en', '120k'],
  [2_500_000_000, 'KWD', 'en', '2.5M'],
  [10 ** 13, 'JPY', 'en', '10000B'],
])('shortens %d %s in %s to %s', (minor, currency, locale, text) => {
  expect(shortAmount(minor, currency, locale, SUFFIXES)).toBe(text);
});

it('counts in ten thousands in Japanese', () => {
  const short = (yen: number) => shortAmount(yen, 'JPY', 'ja-JP', '万|億|兆');
  expect([5000, 125_000, 2e8].map(short)).toEqual(['5000', '12.5万', '2億']);
});
