import { utf8ToBytes } from '@noble/hashes/utils.js';
import { balancesBefore } from '../../ledger/accountFlows';
import { decimalsOf } from '../../ledger/currencies';
import { type Entry, isTransfer } from '../../ledger/entries';
import type { Ledger } from '../../ledger/ledger';
import { toDecimalText } from '../../ledger/money';
import type { Account } from '../../ledger/schema';
import type { Selection } from '../../ledger/selection';
import { inBatches, type Steps } from '../steps';
import { type Dialect, DIALECTS, textCell } from './dialects';

const BYTE_ORDER_MARK = '\uFEFF';
const LINE_END = '\r\n';
const ENTRIES_PER_STEP = 500;
const COLUMNS = [
  'date',
  'type',
  'account',
  'category',
  'amount',
  'currency',
  'other_account',
  'note',
  'id',
];

export interface CsvOptions {
  dialect: Dialect;
  /** Ignored under a filter with which rows do not add up to balances. */
  openingRows: boolean;
}

type RowWriter = (
  source: Pick<Entry, 'date' | 'note' | 'id'>,
  type: 'income' | 'expense' | 'transfer_out' | 'transfer_in' | 'opening',
  minor: number,
  cells: { category?: string; otherAccount?: string },
) => string;

function rowWriterFor(account: Account, dialect: Dialect): RowWriter {
  const { separator: gap, decimalMark } = DIALECTS[dialect];
  const decimals = decimalsOf(account.currency);
  const name = gap + textCell(account.name) + gap;
  const currency = gap + account.currency + gap;
  return (
    { date, note, id },
    type,
    minor,
    { category = '', otherAccount = '' },
  ) => {
    const amount = toDecimalText(minor, decimals, decimalMark);
    return `${date}${gap}${type}${name}${category}${gap}${amount}${currency}${otherAccount}${gap}${textCell(note)}${gap}${textCell(id)}${LINE_END}`;
  };
}

/** Names are escaped once, and not again for each of their rows. */
function nameCells(
  records: readonly { id: string; name: string }[],
): Map<string, string> {
  return new Map(records.map(({ id, name }) => [id, textCell(name)]));
}

/** The file's bytes in pieces: one row for each movement on a selected account, oldest first. */
export function* writeCsv(
  ledger: Ledger,
  { accounts, entries, range, hasBalances }: Selection,
  { dialect, openingRows }: CsvOptions,
): Steps<Uint8Array[]> {
  const writers = new Map(
    accounts.map(account => [account.id, rowWriterFor(account, dialect)]),
  );
  const accountCells = nameCells(ledger.accounts);
  const categoryCells = nameCells(ledger.categories);
  // The far end of a transfer may be an account that is not selected.
  const rowOn = (accountId: string): RowWriter =>
    writers.get(accountId) ?? (() => '');

  function rowsOf(entry: Entry): string {
    const { amountMinor } = entry;
    if (isTransfer(entry)) {
      const { fromAccountId: from, toAccountId: to, toAmountMinor } = entry;
      return (
        rowOn(from)(entry, 'transfer_out', -amountMinor, {
          otherAccount: accountCells.get(to),
        }) +
        rowOn(to)(entry, 'transfer_in', toAmountMinor, {
          otherAccount: accountCells.get(from),
        })
      );
    }
    const minor = entry.kind === 'income' ? amountMinor : -amountMinor;
    return rowOn(entry.accountId)(entry, entry.kind, minor, {
      category: categoryCells.get(entry.categoryId),
    });
  }

  const openings =
    openingRows && hasBalances
      ? [...balancesBefore(ledger, range.from)].map(([id, minor]) =>
          rowOn(id)({ date: range.from, note: '', id }, 'opening', minor, {}),
        )
      : [];
  const rows = yield* inBatches(entries, ENTRIES_PER_STEP, batch =>
    utf8ToBytes(batch.map(rowsOf).join('')),
  );
  const header = COLUMNS.join(DIALECTS[dialect].separator) + LINE_END;
  return [utf8ToBytes(BYTE_ORDER_MARK + header + openings.join('')), ...rows];
}
