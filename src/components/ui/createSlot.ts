import { useSyncExternalStore } from 'react';
import { type Cell, createCell } from './createCell';
import { createTopmost } from './createTopmost';

interface Slot<Content> extends Cell<Content | null> {
  /** The content for the host that mounted last, and null for the others. */
  useContent: () => Content | null;
}

/**
 * Holds one toast or question. Nothing can show above a native modal from
 * outside it, so each sheet has a host, and the content moves to the top one.
 */
export function createSlot<Content>(): Slot<Content> {
  const cell = createCell<Content | null>(null);
  const useIsTopHost = createTopmost();

  function useContent(): Content | null {
    const content = useSyncExternalStore(cell.subscribe, cell.get);
    return useIsTopHost() ? content : null;
  }

  return { ...cell, useContent };
}
