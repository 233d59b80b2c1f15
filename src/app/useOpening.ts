import { useCallback, useEffect, useRef, useState } from 'react';
import { i18n, pickLanguage } from '../locales';
import { readDeviceLocale } from '../services/deviceLocale';
import { claimStorage, files } from '../services/files';
import { sharing } from '../services/sharing';
import { type LedgerStore, openLedgerStore } from '../state/ledgerStore';
import { currentDay } from '../state/stamps';

export type Opening =
  | { status: 'opening' | 'inOtherTab' }
  | { status: 'failed'; error: unknown }
  | { status: 'open'; store: LedgerStore; serial: number };

/** The stored language once first run is done, and the device's until then. */
function showLanguageOf(store: LedgerStore | null): void {
  const ledger = store?.redux.getState().ledger;
  const stored = ledger?.device.firstRunDone ? [ledger.settings.language] : [];
  const language = pickLanguage([...stored, ...readDeviceLocale().languages]);
  if (language !== i18n.language) {
    void i18n.changeLanguage(language);
  }
}

/** Opens the stored ledger at start, and again on request. */
export function useOpening(): {
  opening: Opening;
  reopen: () => Promise<void>;
} {
  const [opening, setOpening] = useState<Opening>({ status: 'opening' });
  const present = useRef<{
    claimed: boolean;
    store: LedgerStore | null;
    serial: number;
  }>({
    claimed: false,
    store: null,
    serial: 0,
  }).current;

  const reopen = useCallback(async () => {
    present.serial += 1;
    try {
      if (!present.claimed) {
        showLanguageOf(null);
        await claimStorage(() => setOpening({ status: 'inOtherTab' }));
        present.claimed = true;
        // Exports of earlier runs. What cannot be removed now waits for the next start.
        sharing.sweep().catch(() => undefined);
      }
      await present.store?.close();
      const store = await openLedgerStore(files, currentDay());
      present.store = store;
      showLanguageOf(store);
      store.redux.subscribe(() => {
        // First run's own choice must outlast a save that fails.
        if (store.redux.getState().ledger.device.firstRunDone) {
          showLanguageOf(store);
        }
      });
      setOpening({ status: 'open', store, serial: present.serial });
    } catch (error) {
      setOpening({ status: 'failed', error });
    }
  }, [present]);

  useEffect(() => void reopen(), [reopen]);
  return { opening, reopen };
}
