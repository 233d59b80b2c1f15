import { useIsFocused } from '@react-navigation/native';
import { Activity, type ReactNode } from 'react';

/**
 * In a browser a covered screen has no size, so its list would measure every row as
 * zero high and render them all. This pauses the list, with its rows and scroll position.
 */
export function KeepPlace({ children }: { children: ReactNode }): ReactNode {
  return (
    <Activity mode={useIsFocused() ? 'visible' : 'hidden'}>{children}</Activity>
  );
}
