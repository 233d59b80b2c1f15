import type { SpareNote } from './types';

const KEY = 'budget-planner-spare-note';

/** Local storage has a quota of its own, apart from the files'. */
export const spareNote: SpareNote = {
  read: async () => localStorage.getItem(KEY),
  write: async text => localStorage.setItem(KEY, text),
  remove: async () => localStorage.removeItem(KEY),
};
