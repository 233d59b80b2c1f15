import { useContext, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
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
