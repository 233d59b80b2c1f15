import type { Reminders } from './types';

/** A closed page cannot notify without a push server, so the browser has none. */
export const reminders: Reminders = {
  supported: false,
  isPermitted: async () => false,
  requestPermission: async () => false,
  replaceAll: async () => {},
  cancelAll: async () => {},
  openSettings: async () => {},
};
