/** It shows outside the lock, so its text must hold no names or amounts. */
export interface Reminder {
  /** Milliseconds since the epoch. The system may deliver it a little later. */
  at: number;
  title: string;
  body: string;
}

/** Notifications that the device schedules and shows by itself. */
export interface Reminders {
  /** False in the browser, where nothing is permitted or scheduled. */
  supported: boolean;
  /** Whether notifications may be shown now. Asks nothing. */
  isPermitted(): Promise<boolean>;
  /** Asks the user, if the system still allows that, and gives the answer. */
  requestPermission(): Promise<boolean>;
  /**
   * Replaces whatever is scheduled with the soonest of these that lie ahead.
   * `channelName` is their translated heading in Android's settings.
   */
  replaceAll(reminders: Reminder[], channelName: string): Promise<void>;
  /** Removes scheduled reminders and those on show. */
  cancelAll(): Promise<void>;
  /** Opens the system's settings, where a refused permission can be given. */
  openSettings(): Promise<void>;
}
