import type { AccountType } from './schema';

/** A debt or loan opens with what is owed, stored below zero. */
export function isLiability(type: AccountType): boolean {
  return type === 'debt' || type === 'loan';
}
