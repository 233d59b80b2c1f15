import type { CapacityProblem, ReferenceProblem } from '../../ledger/integrity';
import type { TableName } from '../../ledger/ledger';
import type { FieldProblem } from '../../ledger/schema';

export type ListName = TableName | 'transactions' | 'transfers';

export type FileProblem =
  | 'empty'
  | 'csv'
  | 'cutOff'
  | 'brokenJson'
  | 'notABackup'
  | 'newerVersion'
  | 'tooLarge'
  | 'notText'
  | 'wrongPassphrase'
  | 'damagedEncryption'
  | 'unknownEncryption'
  | CapacityProblem;

export interface RecordPlace {
  list: ListName;
  /** Counted from 1. */
  position: number;
  /** The record's name or id, by which it can be found in the file. */
  label: string;
}

export interface FieldRefusal {
  /** Null for a field outside the lists. */
  record: RecordPlace | null;
  /** Empty if the record as a whole is at fault. */
  field: string;
  problem: FieldProblem | ReferenceProblem;
}

export type Refusal = FileProblem | FieldRefusal;

/** A file that cannot be restored. The message holds none of its contents. */
export class BackupRefused extends Error {
  constructor(readonly refusal: Refusal) {
    super(typeof refusal === 'string' ? refusal : refusal.problem);
  }
}
