import {
  type BackupDocument,
  MAX_BACKUP_BYTES,
  parseDocument,
} from '../../formats/backup/document';
import { type Envelope, envelopeOf } from '../../formats/backup/encryption';
import { type Backup, readBackup } from '../../formats/backup/read';
import { BackupRefused } from '../../formats/backup/refusal';
import type { PickedFile } from '../../services/filePicker/types';
import {
  runSteps,
  stopIfCancelled,
  type Watcher,
  watchStretch,
} from '../../services/runSteps';
import { decryptWith } from './passphrase';

/** The share of the bar for turning the text into records. */
const PARSE_SHARE = 0.3;

function parse(text: string, watcher: Watcher): Promise<BackupDocument> {
  return runSteps(parseDocument(text), watchStretch(watcher, 0, PARSE_SHARE));
}

function check(
  parsed: BackupDocument,
  watcher: Watcher,
  keptPaths?: ReadonlySet<string>,
): Promise<Backup> {
  return runSteps(
    readBackup(parsed, keptPaths),
    watchStretch(watcher, PARSE_SHARE, 1),
  );
}

/** Checks a text that is known not to be encrypted. It need not hold the photos in `keptPaths`. */
export async function checkPlain(
  text: string,
  watcher: Watcher,
  keptPaths?: ReadonlySet<string>,
): Promise<Backup> {
  return check(await parse(text, watcher), watcher, keptPaths);
}

/** Reads and checks a file. An encrypted one waits for `unlockBackup`. Rejects with `BackupRefused`. */
export async function openBackup(
  file: PickedFile,
  watcher: Watcher = {},
): Promise<Backup | Envelope> {
  const picked = await file.readText(MAX_BACKUP_BYTES);
  stopIfCancelled(watcher);
  if ('problem' in picked) {
    throw new BackupRefused(picked.problem);
  }
  const parsed = await parse(picked.text, watcher);
  return envelopeOf(parsed) ?? check(parsed, watcher);
}

export async function unlockBackup(
  envelope: Envelope,
  passphrase: string,
  watcher: Watcher = {},
): Promise<Backup> {
  const text = await decryptWith(
    passphrase,
    envelope,
    watchStretch(watcher, 0, 0.8),
  );
  return checkPlain(text, watchStretch(watcher, 0.8, 1));
}
