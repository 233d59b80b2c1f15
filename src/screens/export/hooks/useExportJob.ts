import { useEffect, useRef, useState } from 'react';
import { stopIfCancelled, type Watcher } from '../../../services/runSteps';
import type { Destination, SendFile } from '../../../services/sharing/types';
import { whileInSystemUi } from '../../../state/lock/systemUi';
import { useUnlocked } from './useUnlocked';

/** One format's part in an export. */
export interface FileMaker {
  /** Null if there is nothing to send, which the maker has explained. */
  stage(watcher: Watcher): Promise<SendFile | null>;
  onSent?(): Promise<void>;
  failureMessage: string;
}

export type JobState =
  | { status: 'idle' }
  | { status: 'saved' }
  | { status: 'working'; destination: Destination; progress: number | null }
  | { status: 'failed'; destination: Destination; message: string };

export interface ExportJob {
  state: JobState;
  start(destination: Destination): void;
  /** Stops a running job, or puts away its failure. */
  cancel(): void;
}

const IDLE: JobState = { status: 'idle' };
const SAVED_MS = 4000;

export function useExportJob(maker: FileMaker): ExportJob {
  const [state, setState] = useState<JobState>(IDLE);
  const running = useRef<AbortController | null>(null);
  const untilUnlocked = useUnlocked();

  async function run(
    destination: Destination,
    { signal }: AbortController,
  ): Promise<void> {
    const show = (next: JobState): void => {
      if (!signal.aborted) {
        setState(next);
      }
    };
    const onProgress = (progress: number | null): void =>
      show({ status: 'working', destination, progress });
    try {
      onProgress(null);
      const send = await maker.stage({ signal, onProgress });
      // No share sheet may open over the lock.
      await untilUnlocked();
      stopIfCancelled({ signal });
      onProgress(null);
      const delivery = send
        ? await whileInSystemUi(() => send(destination))
        : 'cancelled';
      if (delivery !== 'cancelled') {
        await maker.onSent?.();
      }
      show(delivery === 'saved' ? { status: 'saved' } : IDLE);
    } catch {
      show({ status: 'failed', destination, message: maker.failureMessage });
    }
  }

  function cancel(): void {
    running.current?.abort();
    setState(IDLE);
  }

  useEffect(() => {
    if (state.status !== 'saved') {
      return undefined;
    }
    const timer = setTimeout(() => setState(IDLE), SAVED_MS);
    return () => clearTimeout(timer);
  }, [state]);

  useEffect(() => () => running.current?.abort(), []);

  return {
    state,
    cancel,
    start(destination) {
      running.current?.abort();
      running.current = new AbortController();
      void run(destination, running.current);
    },
  };
}
