import { SCHEMA_VERSION } from '../../ledger/schema';
import type { Steps } from '../steps';
import { parseJsonObject } from './json';
import { BackupRefused, type FileProblem } from './refusal';

export const APP_MARK = 'budget';
export const MAX_BACKUP_MB = 150;
export const MAX_BACKUP_BYTES = MAX_BACKUP_MB * 1024 * 1024;

/** A backup's top-level object, plain or encrypted, before its contents are checked. */
export type BackupDocument = Record<string, unknown>;

const CSV_START = /^[^\n{[<]*[,;\t][^\n]*[,;\t]/;

export function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

function whyNoObject(text: string): FileProblem {
  if (!text) {
    return 'empty';
  }
  return CSV_START.test(text.slice(0, 500)) ? 'csv' : 'notABackup';
}

function* parseJson(text: string): Steps<BackupDocument> {
  if (!text.startsWith('{')) {
    throw new BackupRefused(whyNoObject(text));
  }
  try {
    return yield* parseJsonObject(text);
  } catch {
    // A cut can fall after a record's brace too, but the file's own follows a list, an object, a stray comma or a line break.
    const isClosed = /(?:[\]},]\s*|\n)}$/.test(text.slice(-100));
    throw new BackupRefused(isClosed ? 'brokenJson' : 'cutOff');
  }
}

/** Tells a backup that this release can read from any other text. */
export function* parseDocument(text: string): Steps<BackupDocument> {
  // Trimming also drops a byte-order mark.
  const parsed = yield* parseJson(text.trim());
  if (parsed.app !== APP_MARK) {
    throw new BackupRefused('notABackup');
  }
  const version = parsed.schemaVersion;
  if (typeof version === 'number' && version > SCHEMA_VERSION) {
    throw new BackupRefused('newerVersion');
  }
  if (version !== SCHEMA_VERSION) {
    throw new BackupRefused({
      record: null,
      field: 'schemaVersion',
      problem: version === undefined ? 'required' : 'invalid',
    });
  }
  return parsed;
}
