import { decimalMarkOf } from '../../ledger/money';

export const DIALECTS = {
  comma: { separator: ',', decimalMark: '.' },
  semicolon: { separator: ';', decimalMark: ',' },
} as const;

export type Dialect = keyof typeof DIALECTS;

/** The dialect that a spreadsheet in this locale reads as numbers. */
export function dialectOf(locale: string): Dialect {
  return decimalMarkOf(locale) === ',' ? 'semicolon' : 'comma';
}

const STARTS_FORMULA = /^[=+\-@\t\r]/;
// Spreadsheets may split at any of these, whichever dialect the file is in.
const NEEDS_QUOTES = /[",;\t\r\n]|^ | $/;

/** A cell that every spreadsheet reads as this text and never as a formula. */
export function textCell(text: string): string {
  const inert = STARTS_FORMULA.test(text) ? `'${text}` : text;
  return NEEDS_QUOTES.test(inert) ? `"${inert.replace(/"/g, '""')}"` : inert;
}
