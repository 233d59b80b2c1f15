import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../../components/format/useFormats';
import type { Entry } from '../../../ledger/entries';
import { findById, findEntry, type Ledger } from '../../../ledger/ledger';
import { endsBeforeStart } from '../../../ledger/scheduleDates';
import { type CategoryKind, transactionSchema } from '../../../ledger/schema';
import {
  addTransaction,
  editTransaction,
} from '../../../ledger/transactionEdits';
import { addTransfer, editTransfer } from '../../../ledger/transferEdits';
import type { Plan } from '../../../state/ledgerStore';
import { currentInstant, newId } from '../../../state/stamps';
import { useFieldRules } from '../../common/useFieldRules';
import { currentMoment } from '../../recurring/currentMoment';
import type { EntryValues } from '../entryValues';
import { feeNames } from '../feeNames';
import { readTransfer } from '../transferValues';

/** The save, once it is known where the photo is. */
export type EntryPlan = (photoPath: string | null) => Plan;

/** An entry can change under its form, as when its rule is deleted. */
function latest(ledger: Ledger, entry: Entry): Entry {
  return findEntry(ledger, entry.id) ?? entry;
}

/** Turns the form's values into the change that saves them; null while a field is missing or wrong. */
export function useEntryPlan(
  shown: Ledger,
  stored: Entry | undefined,
): (values: EntryValues) => EntryPlan | null {
  const { t } = useTranslation();
  const { locale } = useFormats();
  const rules = useFieldRules();
  // Made once, so that a retry cannot add the entry twice.
  const [id] = useState(() => stored?.id ?? newId());

  function planTransfer(values: EntryValues, note: string): EntryPlan | null {
    const { date, keepRate, repeat } = values;
    const { terms } = readTransfer(shown, values, locale);
    if (!terms || (repeat && endsBeforeStart({ ...repeat, startDate: date }))) {
      return null;
    }
    const draft = { ...terms, id, date, note, keepRate };
    return () => ledger =>
      stored
        ? editTransfer(
            ledger,
            latest(ledger, stored),
            draft,
            currentInstant(),
            feeNames(t),
          )
        : addTransfer(ledger, draft, currentMoment(), feeNames(t), repeat);
  }

  function planTransaction(
    { accountId, categoryIds, amount, date }: EntryValues,
    kind: CategoryKind,
    note: string,
  ): EntryPlan | null {
    const account = findById(shown.accounts, accountId);
    const categoryId = categoryIds[kind];
    const amountMinor = account && rules.readAmount(amount, account.currency);
    if (!account || !categoryId || !amountMinor) {
      return null;
    }
    const fields = { id, kind, categoryId, amountMinor, date, note };
    return receiptImagePath => ledger => {
      const draft = { ...fields, accountId: account.id, receiptImagePath };
      return stored
        ? editTransaction(
            ledger,
            latest(ledger, stored),
            draft,
            currentInstant(),
          )
        : addTransaction(draft, currentInstant());
    };
  }

  return values => {
    const note = values.note.trim();
    if (rules.check(transactionSchema.shape.note, note)) {
      return null;
    }
    return values.type === 'transfer'
      ? planTransfer(values, note)
      : planTransaction(values, values.type, note);
  };
}
