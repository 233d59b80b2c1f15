import type { Ledger } from '../ledger/ledger';
import { FakeFiles } from '../services/files/fake';
import { type LedgerStore, openLedgerStore } from '../state/ledgerStore';

export const TODAY = '2027-01-06';

/** A real store on files in memory, holding a ledger. */
export async function storeWith(
  ledger: Ledger,
): Promise<{ store: LedgerStore; files: FakeFiles }> {
  const files = new FakeFiles();
  const store = await openLedgerStore(files, TODAY);
  await store.replace(async () => ledger);
  return { store, files };
}

/** What the app would find on these files at its next start. */
export async function reopened(files: FakeFiles): Promise<Ledger> {
  const store = await openLedgerStore(new FakeFiles(files.contents), TODAY);
  return store.whole();
}
