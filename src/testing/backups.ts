import { parseDocument } from '../formats/backup/document';
import { readBackup } from '../formats/backup/read';
import {
  BACKUP_END,
  photoText,
  recordPieces,
  textOf,
} from '../formats/backup/write';
import type { Ledger } from '../ledger/ledger';
import {
  account,
  budget,
  category,
  expense,
  income,
  ledgerWith,
  rate,
  transfer,
} from './records';
import { finish } from './steps';

export const EXPORTED_AT = '2027-01-05T18:00:00.000Z';
export const PHOTO_PATH = 'receipts/market.jpg';
export const PHOTO = btoa('\xFF\xD8\xFF a receipt \xFF\xD9');

const schedule = {
  accountId: 'bank',
  startDate: '2026-11-30',
  endDate: null,
  nextDue: '2027-01-30',
  frequency: 'monthly',
  autoPost: true,
  active: true,
} as const;

/** One of every kind of record, with no setting at its default. Nothing is due before 30 January 2027. */
export const everyRecord: Ledger = ledgerWith(
  [
    income('2026-12-01', 250_000, { id: 'pay', note: 'Café; "寿司" 🍣\nok' }),
    expense('2026-12-30', 80_000, {
      id: 'rent',
      categoryId: 'rent',
      recurringId: 'bill',
    }),
    transfer('2026-12-30', 10_000, { id: 'saved', recurringId: 'saving' }),
    expense('2027-01-03', 4550, { id: 'market', receiptImagePath: PHOTO_PATH }),
    transfer('2027-01-04', 20_000, {
      id: 'trip',
      toAccountId: 'yen',
      toAmountMinor: 31_500,
      note: 'Tokyo',
    }),
    expense('2027-01-04', 100, { id: 'fee', transferId: 'trip' }),
  ],
  {
    settings: {
      language: 'de',
      baseCurrency: 'USD',
      lockDelaySec: 300,
      monthStartDay: 25,
      remindersEnabled: true,
    },
    accounts: [
      account('bank', { name: 'Bank', openingBalanceMinor: 100_000 }),
      account('savings', { type: 'savings', colour: '#8B5CF6' }),
      account('yen', { type: 'wallet', currency: 'JPY' }),
      account('loan', {
        type: 'loan',
        openingBalanceMinor: -50_000,
        archived: true,
      }),
    ],
    categories: [
      category('food'),
      category('rent', { archived: true }),
      category('pay', { kind: 'income', icon: 'briefcase-outline' }),
    ],
    budgets: [budget('2026-12', 5000, { id: 'limit' })],
    recurringRules: [
      {
        ...schedule,
        id: 'bill',
        name: 'Rent',
        kind: 'expense',
        categoryId: 'rent',
        amountMinor: 80_000,
        endDate: '2027-12-31',
        autoPost: false,
      },
      {
        ...schedule,
        id: 'saving',
        name: 'Put aside',
        kind: 'transfer',
        categoryId: null,
        toAccountId: 'savings',
        amountMinor: 10_000,
        toAmountMinor: 10_000,
        fee: { amountMinor: 50, categoryId: 'food' },
        active: false,
      },
    ],
    exchangeRates: [rate('USD', '1.0875'), rate('JPY', '150', { base: 'USD' })],
  },
);

export function backupText(ledger: Ledger = everyRecord): string {
  return (
    textOf(recordPieces(ledger, EXPORTED_AT)) +
    photoText(PHOTO_PATH, PHOTO, true) +
    BACKUP_END
  );
}

export function readText(text: string) {
  return finish(readBackup(finish(parseDocument(text))));
}

/** What a backup must carry: all but what the device remembers for itself. */
export function contentsOf(ledger: Ledger) {
  return { ...ledger, device: null };
}
