import { useEffect, useState } from 'react';

const PAUSE_MS = 150;

/** Follows typing once it pauses, so that no search runs between two quick keystrokes. Clearing shows at once. */
export function useSettledText(text: string): string {
  const [settled, setSettled] = useState(text);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(text), text ? PAUSE_MS : 0);
    return () => clearTimeout(timer);
  }, [text]);
  return text === '' ? '' : settled;
}
