import {
  type Entry,
  isTransfer,
  type MonthEntries,
} from '../../ledger/entries';

// Rows point into one list of texts, so that repeated ids, dates and notes are stored, and held in memory, once.
type TextIndex = number;
const NO_TEXT = -1;

const INCOME = 0;
const EXPENSE = 1;
const TRANSFER = 2;

type CommonCells = [
  id: string,
  amountMinor: number,
  date: TextIndex,
  note: TextIndex,
  createdAt: TextIndex,
  recurringId: TextIndex,
];
type TransactionRow = [
  type: typeof INCOME | typeof EXPENSE,
  ...common: CommonCells,
  accountId: TextIndex,
  categoryId: TextIndex,
  updatedAt: TextIndex,
  transferId: TextIndex,
  receiptImagePath: TextIndex,
];
type TransferRow = [
  type: typeof TRANSFER,
  ...common: CommonCells,
  fromAccountId: TextIndex,
  toAccountId: TextIndex,
  toAmountMinor: number,
];

interface MonthFile {
  texts: string[];
  rows: (TransactionRow | TransferRow)[];
}

const BEYOND_ASCII = /[\u0080-\uffff]/g;

function escapeUnit(unit: string): string {
  return `\\u${unit.charCodeAt(0).toString(16).padStart(4, '0')}`;
}

export function encodeMonth(entries: MonthEntries): string {
  const indexes = new Map<string, TextIndex>();
  const at = (text: string | null): TextIndex => {
    if (text === null) {
      return NO_TEXT;
    }
    return indexes.get(text) ?? indexes.set(text, indexes.size).size - 1;
  };
  const rows = entries.map((entry): TransactionRow | TransferRow => {
    const common: CommonCells = [
      entry.id,
      entry.amountMinor,
      at(entry.date),
      at(entry.note),
      at(entry.createdAt),
      at(entry.recurringId),
    ];
    return isTransfer(entry)
      ? [
          TRANSFER,
          ...common,
          at(entry.fromAccountId),
          at(entry.toAccountId),
          entry.toAmountMinor,
        ]
      : [
          entry.kind === 'income' ? INCOME : EXPENSE,
          ...common,
          at(entry.accountId),
          at(entry.categoryId),
          at(entry.updatedAt),
          at(entry.transferId),
          at(entry.receiptImagePath),
        ];
  });
  const file: MonthFile = { texts: [...indexes.keys()], rows };
  // One wide character would double the memory of the whole text, and slow its reading.
  return JSON.stringify(file).replace(BEYOND_ASCII, escapeUnit);
}

export function decodeMonth(json: string): MonthEntries {
  const { texts, rows }: MonthFile = JSON.parse(json);
  const optional = (index: TextIndex): string | null =>
    index === NO_TEXT ? null : text(index);
  const text = (index: TextIndex): string => texts[index] ?? '';
  return rows.map((row): Entry =>
    row[0] === TRANSFER
      ? {
          id: row[1],
          fromAccountId: text(row[7]),
          toAccountId: text(row[8]),
          amountMinor: row[2],
          toAmountMinor: row[9],
          date: text(row[3]),
          note: text(row[4]),
          recurringId: optional(row[6]),
          createdAt: text(row[5]),
        }
      : {
          id: row[1],
          kind: row[0] === INCOME ? 'income' : 'expense',
          accountId: text(row[7]),
          categoryId: text(row[8]),
          amountMinor: row[2],
          date: text(row[3]),
          note: text(row[4]),
          receiptImagePath: optional(row[11]),
          recurringId: optional(row[6]),
          transferId: optional(row[10]),
          createdAt: text(row[5]),
          updatedAt: text(row[9]),
        },
  );
}
