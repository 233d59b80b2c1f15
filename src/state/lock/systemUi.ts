/** The longest that one of our own system dialogs puts off the lock. */
export const SYSTEM_UI_LIMIT_MS = 120_000;

const openDialogs = new Set<symbol>();

export function isInSystemUi(): boolean {
  return openDialogs.size > 0;
}

/**
 * Wraps a call that opens the camera, a picker, the share sheet or a permission
 * dialog. Android reports each as leaving the app, which would trip an
 * immediate lock. The job starts at once, so it still counts as part of a tap.
 */
export async function whileInSystemUi<Result>(
  job: () => Promise<Result>,
): Promise<Result> {
  const dialog = Symbol();
  openDialogs.add(dialog);
  // A job that never settles must not exempt every later absence.
  const limit = setTimeout(
    () => openDialogs.delete(dialog),
    SYSTEM_UI_LIMIT_MS,
  );
  try {
    return await job();
  } finally {
    clearTimeout(limit);
    openDialogs.delete(dialog);
  }
}
