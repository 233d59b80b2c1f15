import { useLayoutEffect } from 'react';

/** Reports digits, Backspace and Enter from a keyboard, unless `onKey` is null. */
export function useTypedKeys(onKey: ((key: string) => void) | null): void {
  useLayoutEffect(() => {
    function onKeyDown(event: KeyboardEvent): void {
      const { key, target } = event;
      if (event.ctrlKey || event.metaKey || event.altKey) {
        return;
      }
      const focused = target instanceof HTMLElement ? target : null;
      if (/^(\d|Backspace)$/.test(key)) {
        // Otherwise Enter would press the button that was clicked last.
        focused?.blur();
        onKey?.(key);
      } else if (key === 'Enter' && focused === document.body) {
        onKey?.(key);
      }
    }
    if (!onKey) {
      return;
    }
    document.addEventListener('keydown', onKeyDown);
    return () => document.removeEventListener('keydown', onKeyDown);
  }, [onKey]);
}
