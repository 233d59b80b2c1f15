import { readFileSync } from 'node:fs';
import type { Backup } from '../../formats/backup/read';
import { balancesOf } from '../../ledger/balances';
import { isTransfer } from '../../ledger/entries';
import type { Ledger } from '../../ledger/ledger';
import { FakeFiles } from '../../services/files/fake';
import { reopened } from '../../testing/stores';
import { readPhoto } from '../photos';
import { openBackup, unlockBackup } from './openBackup';
import { readSafetyCopy } from './safetyCopy';

// Users hold files like these, so every release must open them. They are never regenerated.
const fixture = (name: string) =>
  readFileSync(
    `${__dirname}/../../formats/backup/fixtures/${name}.json`,
    'utf8',
  );
const open = (name: string) =>
  openBackup({ readText: async () => ({ text: fixture(name) }) });
const file = JSON.parse(fixture('v1-plain'));

function expectVersion1(ledger: Ledger) {
  const entries = Object.values(ledger.months).flat();
  for (const table of [
    'accounts',
    'categories',
    'budgets',
    'recurringRules',
    'exchangeRates',
  ] as const) {
    expect(ledger[table]).toMatchObject(file[table]);
  }
  expect({ ...ledger.settings, schemaVersion: 1 }).toMatchObject(file.settings);
  expect(entries.filter(isTransfer)).toMatchObject(file.transfers);
  expect(entries.filter(entry => !isTransfer(entry))).toMatchObject(
    file.transactions,
  );
  expect(Object.fromEntries(balancesOf(ledger))).toEqual({
    bank: 235_350,
    savings: 10_000,
    yen: 31_500,
    loan: -50_000,
  });
}

function expectBackup({ ledger, photos }: Backup) {
  expectVersion1(ledger);
  expect([...photos.values()]).toEqual([file.receipts['market.jpg']]);
}

it('opens a plain backup', async () => {
  const opened = await open('v1-plain');
  expectBackup(opened as Backup);
});

it('opens an encrypted backup', async () => {
  const opened = await open('v1-encrypted');
  if (!('chunks' in opened)) {
    throw new Error('Not encrypted');
  }
  expectBackup(await unlockBackup(opened, 'grüne Äpfel im Mai'));
});

it('opens a store, with its photo and safety copy', async () => {
  const files = new FakeFiles(Object.entries(JSON.parse(fixture('v1-store'))));
  const ledger = await reopened(files);
  expectVersion1(ledger);
  expect(await readPhoto(files, 'receipts/market.jpg')).toBe(
    file.receipts['market.jpg'],
  );
  expectVersion1(
    (await readSafetyCopy(files, ledger.device.safetyCopy ?? '')).ledger,
  );
});
