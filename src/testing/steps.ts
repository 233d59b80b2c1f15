import type { Steps } from '../formats/steps';

/** Runs sliced work to its end at once. */
export function finish<Result>(steps: Steps<Result>): Result {
  for (;;) {
    const step = steps.next();
    if (step.done) {
      return step.value;
    }
  }
}

/** The text of a file that was made in pieces. */
export function decoded(chunks: readonly Uint8Array[]): string {
  return Buffer.concat(chunks).toString();
}
