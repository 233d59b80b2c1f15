import type { Ledger } from '../../../ledger/ledger';
import type { TransferReading, TransferValues } from '../transferValues';

/** What each part of a transfer's fields is given. */
export interface TransferPartProps {
  ledger: Ledger;
  value: TransferValues;
  reading: TransferReading;
  onChange: (patch: Partial<TransferValues>) => void;
  /** Saving was tried, so what is missing is an error. */
  showErrors: boolean;
}
