import type { Entry } from '../ledger/entries';
import {
  createLedger,
  type Ledger,
  type LedgerContents,
} from '../ledger/ledger';
import type {
  Account,
  Budget,
  Category,
  ExchangeRate,
  Settings,
  Transaction,
  Transfer,
} from '../ledger/schema';

const CREATED = '2027-01-01T00:00:00.000Z';
let serial = 0;

/** Ids that sort in the order they were made, so that entries of one day keep the order of the test. */
function nextId(): string {
  serial += 1;
  return `id-${String(serial).padStart(7, '0')}`;
}

export function account(id: string, fields: Partial<Account> = {}): Account {
  return {
    id,
    name: id,
    type: 'bank',
    currency: 'EUR',
    openingBalanceMinor: 0,
    colour: '#22C55E',
    archived: false,
    createdAt: CREATED,
    ...fields,
  };
}

export function category(id: string, fields: Partial<Category> = {}): Category {
  return {
    id,
    name: id,
    kind: 'expense',
    icon: 'bag-outline',
    colour: '#3B82F6',
    archived: false,
    ...fields,
  };
}

export function expense(
  date: string,
  amountMinor: number,
  fields: Partial<Transaction> = {},
): Transaction {
  return {
    id: nextId(),
    kind: 'expense',
    accountId: 'bank',
    categoryId: 'food',
    amountMinor,
    date,
    note: '',
    receiptImagePath: null,
    recurringId: null,
    transferId: null,
    createdAt: CREATED,
    updatedAt: CREATED,
    ...fields,
  };
}

export function income(
  date: string,
  amountMinor: number,
  fields: Partial<Transaction> = {},
): Transaction {
  return expense(date, amountMinor, {
    kind: 'income',
    categoryId: 'pay',
    ...fields,
  });
}

export function transfer(
  date: string,
  amountMinor: number,
  fields: Partial<Transfer> = {},
): Transfer {
  return {
    id: nextId(),
    fromAccountId: 'bank',
    toAccountId: 'savings',
    amountMinor,
    toAmountMinor: amountMinor,
    date,
    note: '',
    recurringId: null,
    createdAt: CREATED,
    ...fields,
  };
}

export function budget(
  month: string,
  limitMinor: number,
  fields: Partial<Budget> = {},
): Budget {
  return {
    id: nextId(),
    month,
    categoryId: 'food',
    limitMinor,
    currency: 'EUR',
    ...fields,
  };
}

export function rate(
  currency: string,
  ratePerBase: string,
  fields: Partial<ExchangeRate> = {},
): ExchangeRate {
  return { currency, base: 'EUR', ratePerBase, updatedAt: CREATED, ...fields };
}

/** A ledger in euros with the accounts bank, savings, dollars and yen, and the categories food, rent and pay. */
export function ledgerWith(
  entries: Entry[] = [],
  {
    settings,
    ...contents
  }: Omit<LedgerContents, 'settings'> & { settings?: Partial<Settings> } = {},
): Ledger {
  const fresh = createLedger();
  return createLedger({
    accounts: [
      account('bank'),
      account('savings', { type: 'savings' }),
      account('dollars', { type: 'wallet', currency: 'USD' }),
      account('yen', { type: 'wallet', currency: 'JPY' }),
    ],
    categories: [
      category('food'),
      category('rent'),
      category('pay', { kind: 'income' }),
    ],
    settings: { ...fresh.settings, ...settings },
    device: { ...fresh.device, firstRunDone: true },
    entries,
    ...contents,
  });
}
