import { useContext, useEffect, useRef } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';
import { CoveredContext } from './CoveredContext';

/** Has a phone's screen reader say a new message. Browsers go by `role="alert"`. */
export function useAnnouncement(message: string | undefined): void {
  const covered = useContext(CoveredContext);
  useEffect(() => {
    if (message && !covered) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message, covered]);
}

/** Goes with `aria-live`, which iOS lacks: there it says the text whenever it changes. */
export function useLiveText(text: string): void {
  const last = useRef(text);
  useEffect(() => {
    if (Platform.OS === 'ios' && text !== last.current) {
      AccessibilityInfo.announceForAccessibility(text);
    }
    last.current = text;
  }, [text]);
}
