import { SCHEMA_VERSION } from '../../ledger/schema';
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

function whyNotJson(text: string): FileProblem {
  if (!text.startsWith('{')) {
    return CSV_START.test(text.slice(0, 500)) ? 'csv' : 'notABackup';
  }
  // A cut can fall after a record's brace too, but the file's own follows a list, an object, a stray comma or a line break.
  const isClosed = /(?:[\]},]\s*|\n)}$/.test(text.slice(-100));
  return isClosed ? 'brokenJson' : 'cutOff';
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw new BackupRefused(text ? whyNotJson(text) : 'empty');
  }
}

/** Tells a backup that this release can read from any other text. */
export function parseDocument(text: string): BackupDocument {
  // Trimming also drops a byte-order mark.
  const parsed = parseJson(text.trim());
  if (!isObject(parsed) || parsed.app !== APP_MARK) {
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
