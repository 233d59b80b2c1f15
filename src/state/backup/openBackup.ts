import { MAX_BACKUP_BYTES, parseDocument } from '../../formats/backup/document';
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
  const parsed = parseDocument(picked.text);
  return envelopeOf(parsed) ?? runSteps(readBackup(parsed), watcher);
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
  return runSteps(
    readBackup(parseDocument(text)),
    watchStretch(watcher, 0.8, 1),
  );
}
