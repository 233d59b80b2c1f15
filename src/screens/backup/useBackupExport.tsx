import { type ReactElement, useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '../../components/ui/confirm';
import { Notice } from '../../components/ui/Notice';
import { countsOf } from '../../formats/backup/counts';
import { MAX_BACKUP_MB } from '../../formats/backup/document';
import type { Ledger } from '../../ledger/ledger';
import type { Watcher } from '../../services/runSteps';
import type { TextFile } from '../../services/sharing/types';
import {
  type BackupRequest,
  BackupTooLarge,
  type MadeBackup,
  makeBackup,
} from '../../state/backup/makeBackup';
import { useLedgerStore } from '../../state/LedgerProvider';
import { currentDay, currentInstant } from '../../state/stamps';
import { type BackupForm, BackupOptions } from './components/BackupOptions';

export interface BackupExport {
  options: ReactElement;
  /** Null if there is nothing to send: `options` shows why, or the user declined. */
  prepare(watcher: Watcher): Promise<TextFile | null>;
  /** Notes that the prepared file has left the app. */
  onSent(): Promise<void>;
}

/** The JSON format of the export screen. */
export function useBackupExport(): BackupExport {
  const { t } = useTranslation();
  const store = useLedgerStore();
  const confirm = useConfirm();
  const form = useForm<BackupForm>({
    defaultValues: {
      withPhotos: true,
      encrypted: false,
      passphrase: '',
      repeated: '',
    },
  });
  const [tooLarge, setTooLarge] = useState(false);
  const preparedAt = useRef<string | null>(null);
  const limit = { megabytes: MAX_BACKUP_MB };

  /** Falls back to a backup without photos, if the user agrees. */
  async function makeFitting(
    ledger: Ledger,
    request: BackupRequest,
    watcher: Watcher,
  ): Promise<MadeBackup | null> {
    try {
      return await makeBackup(store.files, ledger, request, watcher);
    } catch (error) {
      if (!(error instanceof BackupTooLarge)) {
        throw error;
      }
    }
    if (!request.withPhotos || countsOf(ledger).photos === 0) {
      setTooLarge(true);
      return null;
    }
    const agreed = await confirm({
      title: t('restore.backup.photosTooLarge.title'),
      message: t('restore.backup.photosTooLarge.message', limit),
      confirmLabel: t('restore.backup.photosTooLarge.confirm'),
      icon: 'images-outline',
    });
    if (!agreed) {
      return null;
    }
    form.setValue('withPhotos', false);
    return makeFitting(ledger, { ...request, withPhotos: false }, watcher);
  }

  async function acceptsLoss({ lostPhotos }: MadeBackup): Promise<boolean> {
    return (
      lostPhotos === 0 ||
      confirm({
        title: t('restore.backup.lostPhotos', { count: lostPhotos }),
        message: t('restore.backup.restIsWhole'),
        confirmLabel: t('common.continue'),
        icon: 'images-outline',
      })
    );
  }

  async function prepare(watcher: Watcher): Promise<TextFile | null> {
    setTooLarge(false);
    const { withPhotos, encrypted, passphrase } = form.getValues();
    let isValid = false;
    await form.handleSubmit(() => (isValid = true))();
    if (!isValid) {
      return null;
    }
    const ledger = await store.whole();
    const exportedAt = currentInstant();
    const request = {
      exportedAt,
      withPhotos,
      passphrase: encrypted ? passphrase : null,
    };
    const made = await makeFitting(ledger, request, watcher);
    if (!made || !(await acceptsLoss(made))) {
      return null;
    }
    preparedAt.current = exportedAt;
    return {
      name: `budget-backup-${currentDay()}${encrypted ? '-encrypted' : ''}.json`,
      mimeType: 'application/json',
      chunks: made.chunks,
    };
  }

  return {
    options: (
      <>
        {tooLarge && (
          <Notice tone="error" message={t('restore.backup.tooLarge', limit)} />
        )}
        <BackupOptions control={form.control} />
      </>
    ),
    prepare,
    async onSent() {
      // The backup is made, whether or not its time can be noted.
      await store
        .save({ device: { lastBackupAt: preparedAt.current } })
        .catch(() => undefined);
    },
  };
}
