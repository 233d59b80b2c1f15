import {
  configureStore,
  createAction,
  type Store,
  Tuple,
  type UnknownAction,
} from '@reduxjs/toolkit';
import {
  persistReducer,
  persistStore,
  type PersistConfig,
  type Persistor,
} from 'redux-persist';
import type { Ledger } from '../ledger/ledger';
import type { OnProgress } from '../services/runSteps';
import { createQueue } from './queue';
import type { LedgerWriter } from './storage/writer';

export interface RootState {
  ledger: Ledger;
}

const ledgerSet = createAction<Ledger>('ledger/set');

/** A save that did not reach the disk. Memory is back at the last save, so it can be tried again. */
export class SaveFailed extends Error {}

export interface PersistedStore {
  redux: Store<RootState>;
  /** Shows a ledger at once, and resolves when it is on disk. Calls must not overlap. */
  write(ledger: Ledger): Promise<void>;
  /** Shows a ledger only once it is on disk, for changes that swap whole screens. */
  writeThenShow(ledger: Ledger, onProgress?: OnProgress): Promise<void>;
  /** Resolves when the disk is no longer in use. */
  idle(): Promise<void>;
}

/** Joins Redux to the files through redux-persist, for a ledger that is already loaded and verified. */
export async function createPersistedStore(
  writer: LedgerWriter,
): Promise<PersistedStore> {
  const onDisk = createQueue();

  function commit(ledger: Ledger, onProgress?: OnProgress): Promise<void> {
    const committed = onDisk(() => writer.commit(ledger, onProgress));
    onDisk(() => writer.sweep());
    // `settle` reports a failure; redux-persist would only log it.
    return committed.catch(() => undefined);
  }

  const config: PersistConfig<RootState> & { deserialize: false } = {
    key: 'ledger',
    serialize: false,
    deserialize: false,
    timeout: 0,
    stateReconciler: false,
    storage: {
      getItem: async () => undefined,
      // redux-persist reuses the object that it passes, so the ledger is taken out at once.
      setItem: (_key: string, { ledger }: RootState) => commit(ledger),
      removeItem: async () => undefined,
    },
  };
  const initial = { ledger: writer.committed };
  // A plain reducer: Immer would walk and freeze every entry.
  const reducer = (
    state: RootState = initial,
    action: UnknownAction,
  ): RootState =>
    ledgerSet.match(action) && action.payload !== state.ledger
      ? { ledger: action.payload }
      : state;
  const redux = configureStore({
    reducer: persistReducer(config, reducer),
    middleware: () => new Tuple(),
    devTools: false,
  });
  const persistor = await new Promise<Persistor>(resolve => {
    const created = persistStore(redux, null, () => resolve(created));
  });
  await persistor.flush();

  async function show(ledger: Ledger): Promise<void> {
    redux.dispatch(ledgerSet(ledger));
    await persistor.flush();
  }

  // A flush resolves whether or not the write worked, so the writer is asked.
  async function settle(ledger: Ledger): Promise<void> {
    await show(writer.committed);
    if (writer.committed !== ledger) {
      throw new SaveFailed();
    }
  }

  return {
    redux,
    write: ledger => show(ledger).then(() => settle(ledger)),
    writeThenShow: (ledger, onProgress) =>
      commit(ledger, onProgress).then(() => settle(ledger)),
    idle: () => onDisk(async () => undefined),
  };
}
