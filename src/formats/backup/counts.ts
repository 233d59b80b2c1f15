import { countEntries, type Ledger } from '../../ledger/ledger';
import { memoise } from '../../ledger/memo';
import { photoPathsIn } from './receipts';

export const COUNTED = [
  'accounts',
  'transactions',
  'transfers',
  'categories',
  'budgets',
  'recurringRules',
  'exchangeRates',
  'photos',
] as const;

export type Counts = Record<(typeof COUNTED)[number], number>;

export const countsOf = memoise((ledger: Ledger): Counts => ({
  ...countEntries(ledger),
  accounts: ledger.accounts.length,
  categories: ledger.categories.length,
  budgets: ledger.budgets.length,
  recurringRules: ledger.recurringRules.length,
  exchangeRates: ledger.exchangeRates.length,
  photos: photoPathsIn(ledger).length,
}));
