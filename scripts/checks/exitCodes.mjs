/** A check that this machine cannot run exits with this, after saying why. */
export const SKIPPED = 77;
