import type { Steps } from '../formats/steps';

const SLICE_MS = 25;
/** Each report renders a screen, which can take longer than a slice of the work. */
const REPORT_EVERY_MS = 250;

/** Takes the share of a job that is done, from 0 to 1. */
export type OnProgress = (fraction: number) => void;

/** How the user follows and stops a long job. */
export interface Watcher {
  signal?: AbortSignal;
  onProgress?: OnProgress;
}

/** The user stopped a job. It is no failure. */
export class Cancelled extends Error {}

// React Native's AbortSignal has no throwIfAborted.
export function stopIfCancelled({ signal }: Watcher): void {
  if (signal?.aborted) {
    throw new Cancelled();
  }
}

/** A watcher for one stretch of a larger job's progress. */
export function watchStretch(
  { signal, onProgress }: Watcher,
  from: number,
  to: number,
): Watcher {
  return {
    signal,
    onProgress: fraction => onProgress?.(from + fraction * (to - from)),
  };
}

/** Passes on only a few reports a second. */
export function throttled({ signal, onProgress }: Watcher): Watcher {
  let due = 0;
  return {
    signal,
    onProgress(fraction) {
      if (performance.now() >= due) {
        due = performance.now() + REPORT_EVERY_MS;
        onProgress?.(fraction);
      }
    },
  };
}

/** Runs work in slices, between which the screen draws and takes touches. Rejects with `Cancelled`. */
export async function runSteps<Result>(
  steps: Steps<Result>,
  watcher: Watcher = {},
): Promise<Result> {
  let sliceEnd = performance.now() + SLICE_MS;
  const { onProgress } = throttled(watcher);
  for (;;) {
    stopIfCancelled(watcher);
    const step = steps.next();
    if (step.done) {
      return step.value;
    }
    if (performance.now() >= sliceEnd) {
      onProgress?.(step.value);
      await new Promise(resolve => setTimeout(resolve, 0));
      sliceEnd = performance.now() + SLICE_MS;
    }
  }
}
