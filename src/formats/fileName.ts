import { type Period, quarterOf } from '../ledger/periods';

const NOT_A_WORD = /[^\p{L}\p{M}\p{N}]+/u;

/** A period in a form that sorts: 2027-01, 2027-Q1, 2027 or 2027-01-05_2027-02-04. */
export function periodStamp(period: Period): string {
  if (period.kind === 'custom') {
    return `${period.from}_${period.to}`;
  }
  const year = period.month.slice(0, 4);
  const stamps = {
    month: period.month,
    quarter: `${year}-Q${quarterOf(period.month)}`,
    year,
  };
  return stamps[period.kind];
}

/** A user's text with nothing left that a file system could take for a path or an extension. */
export function nameStamp(text: string): string {
  return text.split(NOT_A_WORD).filter(Boolean).join('-');
}
