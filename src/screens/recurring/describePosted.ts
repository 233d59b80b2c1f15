import type { TFunction } from 'i18next';
import { type Entry, isTransfer } from '../../ledger/entries';

const NAMES_SHOWN = 3;

/** What rules have just posted, by name; null if nothing. A fee counts with its transfer. */
export function describePosted(
  entries: readonly Entry[] = [],
  t: TFunction,
): string | null {
  const posted = entries.filter(
    entry => isTransfer(entry) || entry.transferId === null,
  );
  const names = [...new Set(posted.map(entry => entry.note))];
  const more = names.length > NAMES_SHOWN ? ' …' : '';
  return posted.length === 0
    ? null
    : t('recurring.posted', {
        count: posted.length,
        names: names.slice(0, NAMES_SHOWN).join(', ') + more,
      });
}
