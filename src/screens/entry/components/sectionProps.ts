import type { ReactNode } from 'react';
import type { Ledger } from '../../../ledger/ledger';
import type { ChangeValues, EntryValues } from '../entryValues';

/** What the form gives the fields of each type. */
export interface SectionProps {
  ledger: Ledger;
  values: EntryValues;
  onChange: ChangeValues;
  /** Saving was tried, so what is missing is an error. */
  showErrors: boolean;
  /** The date and the note, which all types share. */
  children: ReactNode;
}
