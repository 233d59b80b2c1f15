import type { Month } from './calendar';
import type { Ledger } from './ledger';
import { remember } from './memo';
import { apportion, sum } from './money';
import { convert } from './rates';

/** What a figure leaves out. A screen shows a badge for each. */
export interface Gaps {
  missingRates: string[];
  unreadableMonths: Month[];
}

export function hasGaps(gaps: Gaps): boolean {
  return gaps.missingRates.length > 0 || gaps.unreadableMonths.length > 0;
}

export function mergeGaps(all: readonly Partial<Gaps>[]): Gaps {
  return {
    missingRates: [
      ...new Set(all.flatMap(gaps => gaps.missingRates ?? [])),
    ].sort(),
    unreadableMonths: [
      ...new Set(all.flatMap(gaps => gaps.unreadableMonths ?? [])),
    ].sort(),
  };
}

/** An amount in the base currency at the current rate; null if the rate is missing. */
export function inBase(
  ledger: Ledger,
  minor: number,
  currency: string,
): number | null {
  return convert(
    minor,
    currency,
    ledger.settings.baseCurrency,
    ledger.exchangeRates,
  );
}

/** Some of a category's money, in the currency that it was recorded in. */
export interface CategoryPart {
  categoryId: string;
  currency: string;
  minor: number;
}

export type Valued<Part> = Part & { baseMinor: number | null };

/**
 * Values parts in the base currency. Each category's sum in each currency is converted
 * once and shared out, so any breakdown (by entry, account or column) adds up to the same total.
 */
export function valueParts<Part extends CategoryPart>(
  ledger: Ledger,
  parts: readonly Part[],
): Valued<Part>[] {
  const valued: Valued<Part>[] = parts.map(part => ({
    ...part,
    baseMinor: part.minor,
  }));
  const foreign = new Map<
    string,
    { currency: string; members: Valued<Part>[] }
  >();
  for (const part of valued) {
    const { currency, categoryId } = part;
    if (currency !== ledger.settings.baseCurrency) {
      remember(foreign, currency + categoryId, () => ({
        currency,
        members: [],
      })).members.push(part);
    }
  }
  for (const { currency, members } of foreign.values()) {
    const weights = members.map(part => part.minor);
    const total = inBase(ledger, sum(weights), currency);
    const shares = total === null ? [] : apportion(total, weights);
    members.forEach((part, index) => {
      part.baseMinor = shares[index] ?? null;
    });
  }
  return valued;
}
