import { balanceOf } from './balances';
import type { Ledger } from './ledger';
import { sum } from './money';
import { type Account, ACCOUNT_TYPES, type AccountType } from './schema';
import { type Gaps, inBase } from './valuation';

export interface Holding {
  /** In the account's own currency. */
  balanceMinor: number;
  /** Null if the rate is missing. */
  baseMinor: number | null;
  gaps: Gaps;
}

export interface AccountGroup {
  kind: AccountType | 'archived';
  accounts: Account[];
  /** Null if any of the accounts lacks a rate. */
  baseMinor: number | null;
}

export function holdingOf(ledger: Ledger, account: Account): Holding {
  const balanceMinor = balanceOf(ledger, account.id);
  const baseMinor = inBase(ledger, balanceMinor, account.currency);
  const missingRates = baseMinor === null ? [account.currency] : [];
  return {
    balanceMinor,
    baseMinor,
    gaps: { missingRates, unreadableMonths: [] },
  };
}

function baseValues(ledger: Ledger, accounts: readonly Account[]): number[] {
  return accounts.flatMap(
    account => holdingOf(ledger, account).baseMinor ?? [],
  );
}

/** Accounts by type, then the archived ones. No group is empty. */
export function accountGroups(ledger: Ledger): AccountGroup[] {
  return [...ACCOUNT_TYPES, 'archived' as const].flatMap(kind => {
    const accounts = ledger.accounts.filter(
      ({ archived, type }) => (archived ? 'archived' : type) === kind,
    );
    const values = baseValues(ledger, accounts);
    const baseMinor = values.length === accounts.length ? sum(values) : null;
    return accounts.length > 0 ? [{ kind, accounts, baseMinor }] : [];
  });
}

/** The balances above and below zero, in the base currency. Together they are the net worth. */
export function assetsAndDebts(ledger: Ledger): {
  assetsMinor: number;
  debtsMinor: number;
} {
  const values = baseValues(ledger, ledger.accounts);
  return {
    assetsMinor: sum(values.filter(value => value > 0)),
    debtsMinor: sum(values.filter(value => value < 0)),
  };
}
