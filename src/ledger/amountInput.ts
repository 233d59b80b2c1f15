import { decimalsOf } from './currencies';
import { decimalMarkOf, MAX_AMOUNT_MINOR } from './money';

export type AmountProblem =
  'empty' | 'notAnAmount' | 'negative' | 'tooManyDecimals' | 'tooLarge';

export type ParsedAmount =
  { ok: true; minor: number } | { ok: false; problem: AmountProblem };

/** The digits on each side of the decimal mark. */
export interface TypedNumber {
  whole: string;
  fraction: string;
}

// The zero of each script whose ten digits follow it: Arabic, Persian, those of India, Thai and others.
const SCRIPT_ZEROS = [
  0x660, 0x6f0, 0x966, 0x9e6, 0xa66, 0xae6, 0xb66, 0xbe6, 0xc66, 0xce6, 0xd66,
  0xe50, 0xed0, 0xf20, 0x1040, 0x17e0,
];
const SIGN = String.raw`[a-z]{0,3}[$¢£¥֏৳฿៛₠-⃀]|kr\.?|s?fr\.?|rs\.?|zł|kč|ft|lei|rm|rp|円|元`;
const SIGN_AT_EITHER_END = new RegExp(`^(?:${SIGN})|(?:${SIGN})$`, 'g');
// Groups of three, or of two before the last as in India.
const GROUPED = /^[1-9]\d{0,2}(?:[.,]\d{2,3})*[.,]\d{3}$/;

function toPlainCharacters(text: string): string {
  return text
    .replace(/[\s'’‘ʼ´`٬\u200b-\u200f\u202a-\u202e]/g, '')
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\u0660-\u17e9]/g, character => {
      const code = character.charCodeAt(0);
      const zero = SCRIPT_ZEROS.find(
        first => code >= first && code <= first + 9,
      );
      return zero === undefined ? character : String(code - zero);
    });
}

function splitAt(text: string, index: number): TypedNumber | null {
  const whole = text.slice(0, index);
  return /^\d*$/.test(whole) || GROUPED.test(whole)
    ? { whole: whole.replace(/\D/g, ''), fraction: text.slice(index + 1) }
    : null;
}

/** Reads an unsigned number with either decimal mark and any grouping; null if it is none. */
function parseNumber(typed: string, locale: string): TypedNumber | null {
  const plain = toPlainCharacters(typed);
  // The Arabic decimal mark is never ambiguous.
  const text = plain.replace('٫', '.');
  if (!/^[\d.,]*\d[\d.,]*$/.test(text)) {
    return null;
  }
  const last = Math.max(text.lastIndexOf('.'), text.lastIndexOf(','));
  const mark = text.charAt(last);
  if (last < 0 || text.indexOf(mark) < last) {
    const mixesMarks = text.includes('.') && text.includes(',');
    return mixesMarks ? null : splitAt(text, text.length);
  }
  const groupsThousands =
    /^[1-9]\d*[.,]\d{3}$/.test(plain) && mark !== decimalMarkOf(locale);
  return groupsThousands
    ? { whole: text.replace(mark, ''), fraction: '' }
    : splitAt(text, last);
}

/** Reads an amount as people type or paste it. Nothing is ever rounded. */
export function parseAmount(
  typed: string,
  currency: string,
  locale: string,
): ParsedAmount {
  const plain = toPlainCharacters(typed);
  if (plain === '') {
    return { ok: false, problem: 'empty' };
  }
  if (/^\D*[-−–]/.test(plain)) {
    return { ok: false, problem: 'negative' };
  }
  const code = currency.toLowerCase();
  const bare = plain
    .replace(/^\+/, '')
    .replace(new RegExp(`^${code}|${code}$`), '')
    .replace(SIGN_AT_EITHER_END, '')
    // "45,-" is a common way to write a whole amount.
    .replace(/[.,][-–]{1,2}$/, '');
  const number = parseNumber(bare, locale);
  if (!number) {
    return { ok: false, problem: 'notAnAmount' };
  }
  const decimals = decimalsOf(currency);
  if (number.fraction.length > decimals) {
    return { ok: false, problem: 'tooManyDecimals' };
  }
  const minor = Number(number.whole + number.fraction.padEnd(decimals, '0'));
  return minor > MAX_AMOUNT_MINOR
    ? { ok: false, problem: 'tooLarge' }
    : { ok: true, minor };
}

/** Reads a typed exchange rate as the decimal text that is stored; null if it is no number. */
export function parseRate(typed: string, locale: string): string | null {
  const number = parseNumber(typed, locale);
  return (
    number && [number.whole || '0', number.fraction].filter(Boolean).join('.')
  );
}
