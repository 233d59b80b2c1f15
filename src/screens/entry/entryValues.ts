import type { Day } from '../../ledger/calendar';
import { type Entry, type EntryType, isTransfer } from '../../ledger/entries';
import { currencyOf, feeOf, type Ledger } from '../../ledger/ledger';
import { amountToText } from '../../ledger/money';
import type { CategoryKind } from '../../ledger/schema';
import { usualAccountId } from '../../ledger/transactionEdits';
import { usualRoute } from '../../ledger/transferRoute';
import type { Repeat } from '../recurring/components/ScheduleFields';
import {
  blankTransfer,
  repeatedValuesOf,
  type TransferValues,
  transferValuesOf,
} from './transferValues';

/** A new photo stays in memory until its entry is saved. */
export type Photo = { path: string } | { jpegBase64: string };

/** The fields of all three types at once, so that switching loses nothing. */
export interface EntryValues extends TransferValues {
  type: EntryType;
  date: Day;
  note: string;
  accountId: string | null;
  categoryIds: Record<CategoryKind, string | null>;
  photo: Photo | null;
  repeat: Repeat | null;
}

export type ChangeValues = (patch: Partial<EntryValues>) => void;

interface Asked {
  type: EntryType;
  accountId?: string;
  toAccountId?: string;
}

export function blankValues(
  ledger: Ledger,
  { type, accountId, toAccountId }: Asked,
  today: Day,
): EntryValues {
  return {
    ...blankTransfer(
      usualRoute(ledger, { fromId: accountId, toId: toAccountId }),
    ),
    type,
    date: today,
    note: '',
    accountId: usualAccountId(ledger, accountId),
    categoryIds: { expense: null, income: null },
    photo: null,
    repeat: null,
  };
}

export function valuesOf(
  ledger: Ledger,
  entry: Entry,
  locale: string,
  readTerms = transferValuesOf,
): EntryValues {
  const { date, note } = entry;
  if (isTransfer(entry)) {
    const terms = { ...entry, fee: feeOf(ledger, entry) ?? null };
    return {
      ...blankValues(ledger, { type: 'transfer' }, date),
      ...readTerms(ledger, terms, locale),
      note,
      accountId: entry.fromAccountId,
    };
  }
  const { kind, accountId, receiptImagePath: path } = entry;
  const currency = currencyOf(ledger, accountId);
  const blank = blankValues(ledger, { type: kind }, date);
  return {
    ...blank,
    // Should it become a transfer, the money still moves the same way on this account.
    ...(kind === 'expense'
      ? { fromId: accountId, toId: null }
      : { fromId: null, toId: accountId }),
    amount: amountToText(entry.amountMinor, currency, locale),
    note,
    accountId,
    categoryIds: { ...blank.categoryIds, [kind]: entry.categoryId },
    photo: path === null ? null : { path },
  };
}

/** The same again today. A receipt belongs to the original alone. */
export function duplicateValues(
  ledger: Ledger,
  entry: Entry,
  locale: string,
  today: Day,
): EntryValues {
  return {
    ...valuesOf(ledger, entry, locale, repeatedValuesOf),
    date: today,
    photo: null,
  };
}
