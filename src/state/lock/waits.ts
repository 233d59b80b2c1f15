/** The wrong try that brings the first wait. */
const TRIES_BEFORE_WAIT = 5;
const FIRST_WAIT_MS = 30_000;
const LONGEST_WAIT_MS = 15 * 60_000;

/** Wrong tries as they are stored between runs. */
export interface StoredTries {
  failedAttempts: number;
  lockedUntil: string | null;
}

export function waitAfter(failedAttempts: number): number {
  const doublings = failedAttempts - TRIES_BEFORE_WAIT;
  return doublings < 0
    ? 0
    : Math.min(FIRST_WAIT_MS * 2 ** doublings, LONGEST_WAIT_MS);
}

export function triesBeforeWait(failedAttempts: number): number {
  return Math.max(TRIES_BEFORE_WAIT - failedAttempts, 0);
}

/** What is left of a stored wait. A clock that was set back restarts it at worst. */
export function waitLeft(tries: StoredTries, now: number): number {
  const left = tries.lockedUntil ? Date.parse(tries.lockedUntil) - now : 0;
  return Math.min(Math.max(left, 0), waitAfter(tries.failedAttempts));
}
