import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Envelope } from '../../../formats/backup/encryption';
import { BackupRefused } from '../../../formats/backup/refusal';
import { pickLanguage } from '../../../locales';
import { pickFile } from '../../../services/filePicker';
import { files } from '../../../services/files';
import { stopIfCancelled, type Watcher } from '../../../services/runSteps';
import { openBackup, unlockBackup } from '../../../state/backup/openBackup';
import {
  type Restorable,
  restoreBackup,
  restoreOverDamage,
} from '../../../state/backup/restoreBackup';
import { readSafetyCopy } from '../../../state/backup/safetyCopy';
import { whileInSystemUi } from '../../../state/lock/systemUi';
import { useSession } from '../../common/session';
import { describeRefusal } from '../describeRefusal';

type Source = 'file' | 'safetyCopy';
type Task = 'checking' | 'unlocking' | 'restoring';

export type Question =
  | { kind: 'passphrase'; envelope: Envelope }
  | { kind: 'preview'; backup: Restorable; source: Source };

export interface Work {
  task: Task;
  fraction: number;
}

export interface Restore {
  question: Question | null;
  work: Work | null;
  /** Belongs to the question, if there is one. */
  error: string | null;
  pick(): Promise<void>;
  openSafetyCopy(path: string): Promise<void>;
  unlock(envelope: Envelope, passphrase: string): Promise<void>;
  confirm(backup: Restorable): Promise<void>;
  /** Does nothing once the data is being replaced. */
  cancel(): void;
}

/** The steps from choosing a file to replacing the data with it. */
export function useRestore(onRestored?: () => void): Restore {
  const { t, i18n } = useTranslation();
  const { store, reopen } = useSession();
  const [question, setQuestion] = useState<Question | null>(null);
  const [work, setWork] = useState<Work | null>(null);
  const [error, setError] = useState<string | null>(null);
  const running = useRef<AbortController | null>(null);
  useEffect(() => () => running.current?.abort(), []);

  /** Runs one job at a time, and asks the question that it leads to. */
  async function run(
    task: Task,
    job: (watcher: Watcher) => Promise<Question | null>,
    onFailure: (failure: unknown) => void,
  ): Promise<void> {
    if (running.current) {
      return;
    }
    const controller = new AbortController();
    const { signal } = controller;
    const onProgress = (fraction: number): void => {
      if (!signal.aborted) {
        setWork({ task, fraction });
      }
    };
    running.current = controller;
    setError(null);
    onProgress(0);
    try {
      const next = await job({ signal, onProgress });
      stopIfCancelled({ signal });
      setQuestion(next);
    } catch (failure) {
      if (!signal.aborted) {
        onFailure(failure);
      }
    }
    if (!signal.aborted) {
      running.current = null;
      setWork(null);
    }
  }

  function refuse(failure: unknown): void {
    const refusal = failure instanceof BackupRefused ? failure.refusal : null;
    setError(
      refusal ? describeRefusal(refusal, t) : t('restore.unreadableFile'),
    );
    if (refusal !== 'wrongPassphrase') {
      setQuestion(null);
    }
  }

  async function replaceWith(
    backup: Restorable,
    { onProgress }: Watcher,
  ): Promise<null> {
    const { settings } = backup.ledger;
    const language = pickLanguage([settings.language, i18n.language]);
    const spoken = {
      ...backup,
      ledger: { ...backup.ledger, settings: { ...settings, language } },
    };
    if (store) {
      await restoreBackup(store, spoken, { onProgress });
    } else {
      await restoreOverDamage(files, spoken, { onProgress });
      await reopen();
    }
    onRestored?.();
    return null;
  }

  return {
    question,
    work,
    error,
    async pick() {
      const file = await whileInSystemUi(pickFile).catch(refuse);
      if (file) {
        const check = async (watcher: Watcher): Promise<Question> => {
          const opened = await openBackup(file, watcher);
          return 'chunks' in opened
            ? { kind: 'passphrase', envelope: opened }
            : { kind: 'preview', backup: opened, source: 'file' };
        };
        await run('checking', check, refuse);
      }
    },
    openSafetyCopy: path =>
      run(
        'checking',
        async watcher => ({
          kind: 'preview',
          backup: await readSafetyCopy(files, path, watcher),
          source: 'safetyCopy',
        }),
        () => setError(t('restore.undo.unreadable')),
      ),
    unlock: (envelope, passphrase) =>
      run(
        'unlocking',
        async watcher => ({
          kind: 'preview',
          backup: await unlockBackup(envelope, passphrase, watcher),
          source: 'file',
        }),
        refuse,
      ),
    confirm: backup =>
      run(
        'restoring',
        watcher => replaceWith(backup, watcher),
        () =>
          setError(
            t(store ? 'restore.writeFailed' : 'restore.damaged.writeFailed'),
          ),
      ),
    cancel() {
      if (work?.task === 'restoring') {
        return;
      }
      running.current?.abort();
      running.current = null;
      setWork(null);
      setQuestion(null);
      setError(null);
    },
  };
}
