import type { Account } from '../../ledger/schema';

/** What fits on one line of a row's title beside an amount. */
const SOURCE_LENGTH = 16;

export function joinDetails(
  ...details: (string | false | undefined)[]
): string {
  return details.filter(Boolean).join(' · ');
}

/** A long source is shortened, so that it cannot push the destination out of the row. */
export function routeTitle(from: Account, to: Account): string {
  const letters = [...from.name];
  const source =
    letters.length > SOURCE_LENGTH
      ? `${letters
          .slice(0, SOURCE_LENGTH - 2)
          .join('')
          .trimEnd()}…`
      : from.name;
  return `${source} → ${to.name}`;
}
