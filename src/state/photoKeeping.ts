import { photoPathsIn } from '../formats/backup/receipts';
import type { Change } from '../ledger/changes';
import type { LedgerStore, Plan } from './ledgerStore';
import { savePhoto, sweepPhotos } from './photos';

/** Photos that no entry names now but an undo would bring back, by the timer that lets them go. */
const held = new Map<ReturnType<typeof setTimeout>, ReadonlySet<string>>();
let savesUnderWay = 0;

function sweep(store: LedgerStore): Promise<void> {
  // A photo that is being saved has no entry yet. That save sweeps when it ends.
  return sweepPhotos(
    store,
    path =>
      savesUnderWay > 0 || [...held.values()].some(paths => paths.has(path)),
  );
}

/** Writes a photo and then commits the entry that names it, so no entry ever lacks its photo. */
export async function saveWithPhoto(
  store: LedgerStore,
  jpegBase64: string,
  planWith: (path: string) => Plan,
  save: LedgerStore['save'] = store.save,
): Promise<Change> {
  savesUnderWay += 1;
  try {
    return await save(planWith(await savePhoto(store.files, jpegBase64)));
  } finally {
    savesUnderWay -= 1;
    void sweep(store);
  }
}

/**
 * Removes unneeded photos now, and each photo `graceMs` after its entry lets go
 * of it, whichever screen did that. Returns the way to stop.
 */
export function keepPhotosTidy(
  store: LedgerStore,
  graceMs: number,
): () => void {
  const pathsInUse = (): string[] =>
    photoPathsIn(store.redux.getState().ledger);
  let before = pathsInUse();

  function hold(paths: readonly string[]): void {
    const timer = setTimeout(() => {
      held.delete(timer);
      void sweep(store);
    }, graceMs);
    held.set(timer, new Set(paths));
  }

  const unsubscribe = store.redux.subscribe(() => {
    const after = new Set(pathsInUse());
    const released = before.filter(path => !after.has(path));
    if (released.length > 0) {
      hold(released);
    }
    before = [...after];
  });
  void sweep(store);

  return () => {
    unsubscribe();
    held.forEach((_paths, timer) => clearTimeout(timer));
    held.clear();
  };
}
