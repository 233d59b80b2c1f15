import { useEffect, useId, useSyncExternalStore } from 'react';

interface Slot<Content> {
  get: () => Content | null;
  set: (content: Content | null) => void;
  /** The content for the host that mounted last, and null for the others. */
  useContent: () => Content | null;
}

/**
 * Holds one toast or question. Nothing can show above a native modal from
 * outside it, so each sheet has a host, and the content moves to the top one.
 */
export function createSlot<Content>(): Slot<Content> {
  const listeners = new Set<() => void>();
  let hosts: string[] = [];
  let current: Content | null = null;

  function notify(): void {
    listeners.forEach(listener => listener());
  }

  function subscribe(listener: () => void): () => void {
    listeners.add(listener);
    return () => listeners.delete(listener);
  }

  function useContent(): Content | null {
    const host = useId();
    useEffect(() => {
      hosts = [host, ...hosts];
      notify();
      return () => {
        hosts = hosts.filter(other => other !== host);
        notify();
      };
    }, [host]);
    return useSyncExternalStore(subscribe, () =>
      hosts[0] === host ? current : null,
    );
  }

  return {
    get: () => current,
    set: content => {
      current = content;
      notify();
    },
    useContent,
  };
}
