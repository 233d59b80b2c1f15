import { decimalsOf } from '../ledger/currencies';
import { decimalMarkOf, toDecimalText } from '../ledger/money';

const ROUND_STEPS = [1, 2, 2.5, 5, 10];

/** Round, evenly spaced whole numbers that span `min` to `max` in about `steps` steps. */
export function niceTicks(min: number, max: number, steps = 5): number[] {
  if (min === max) {
    return min === 0 ? [0] : niceTicks(Math.min(min, 0), Math.max(max, 0));
  }
  const rough = Math.max((max - min) / steps, 1);
  const power = 10 ** Math.floor(Math.log10(rough));
  const step =
    ROUND_STEPS.map(factor => factor * power).find(
      size => size >= rough && Number.isInteger(size),
    ) ?? power;
  const first = Math.floor(min / step);
  return Array.from(
    { length: Math.ceil(max / step) - first + 1 },
    (_, index) => (first + index) * step,
  );
}

/**
 * A round amount in few characters and without rounding it: 120000 cents is "1.2k".
 * `units` is like "k|M|B"; Hermes has no compact notation.
 */
export function shortAmount(
  minor: number,
  currency: string,
  locale: string,
  units: string,
): string {
  const suffixes = units.split('|');
  // Japanese names each fourth power of ten.
  const group = locale.startsWith('ja') ? 4 : 3;
  const decimals = decimalsOf(currency);
  const wholeDigits = String(Math.abs(minor)).length - decimals;
  const groups = Math.min(
    Math.max(Math.floor((wholeDigits - 1) / group), 0),
    suffixes.length,
  );
  const digits = toDecimalText(minor, decimals + group * groups, '.')
    .replace(/(\.\d*?)0+$/, '$1')
    .replace(/\.$/, '')
    .replace('.', decimalMarkOf(locale));
  return digits + (suffixes[groups - 1] ?? '');
}
