import type { Day } from './calendar';
import type { Change } from './changes';
import { type Entry, isTransfer } from './entries';
import { type Fee, feeExpense } from './fees';
import { currencyOf, feeOf, getById, type Ledger } from './ledger';
import type { Moment } from './schedule';
import { saveRule } from './scheduleEdits';
import {
  type ExchangeRate,
  MAX_LENGTH,
  type Transaction,
  type Transfer,
  type TransferRule,
} from './schema';
import { type FeeChoice, type FeeNames, settleFee } from './transferFees';
import { checkRate } from './transferRates';

/** What moves where. */
export interface TransferTerms {
  fromAccountId: string;
  toAccountId: string;
  amountMinor: number;
  toAmountMinor: number;
  fee: FeeChoice | null;
}

export interface TransferDraft extends TransferTerms {
  id: string;
  date: Day;
  note: string;
  /** Makes the rate that the amounts imply the pair's manual rate. */
  keepRate: boolean;
}

type Repeat = Pick<TransferRule, 'frequency' | 'endDate' | 'autoPost'>;

function keptRates(
  ledger: Ledger,
  draft: TransferDraft,
  now: string,
): ExchangeRate[] {
  const check = checkRate(
    ledger.exchangeRates,
    {
      minor: draft.amountMinor,
      currency: currencyOf(ledger, draft.fromAccountId),
    },
    {
      minor: draft.toAmountMinor,
      currency: currencyOf(ledger, draft.toAccountId),
    },
  );
  return draft.keepRate && check?.isNew
    ? [{ ...check.implied, updatedAt: now }]
    : [];
}

function transferOf(
  draft: TransferDraft,
  { createdAt, recurringId }: Pick<Entry, 'createdAt' | 'recurringId'>,
): Transfer {
  const { id, fromAccountId, toAccountId, date, note } = draft;
  const { amountMinor, toAmountMinor } = draft;
  return {
    ...{ id, fromAccountId, toAccountId, amountMinor, toAmountMinor },
    ...{ date, note, recurringId, createdAt },
  };
}

export function feeOfEntry(
  ledger: Ledger,
  entry: Entry,
): Transaction | undefined {
  return isTransfer(entry) ? feeOf(ledger, entry) : undefined;
}

/** A new transfer with all that comes with it: its fee, the fee's category, the rate and the pair to remember. */
export function addTransfer(
  ledger: Ledger,
  draft: TransferDraft,
  moment: Moment,
  names: FeeNames,
  repeat: Repeat | null = null,
): Change {
  const { fee, categories } = settleFee(ledger, draft.fee, names);
  const transfer = transferOf(draft, {
    createdAt: moment.now,
    recurringId: null,
  });
  const records = repeat
    ? repeating(ledger, transfer, fee, repeat, moment)
    : { entries: fee ? [transfer, feeExpense(transfer, fee)] : [transfer] };
  return {
    add: {
      ...records,
      categories,
      exchangeRates: keptRates(ledger, draft, moment.now),
    },
    // A pair that repeats by itself is the one that will not be typed again.
    device: repeat
      ? undefined
      : {
          lastTransferFromId: draft.fromAccountId,
          lastTransferToId: draft.toAccountId,
        },
  };
}

function repeating(
  ledger: Ledger,
  transfer: Transfer,
  fee: Fee | null,
  repeat: Repeat,
  moment: Moment,
): Change['add'] {
  const { id, fromAccountId, toAccountId, note } = transfer;
  const name = note || getById(ledger.accounts, toAccountId).name;
  const rule = {
    ...repeat,
    id,
    kind: 'transfer',
    name: [...name].slice(0, MAX_LENGTH.ruleName).join('').trim(),
    accountId: fromAccountId,
    toAccountId,
    categoryId: null,
    amountMinor: transfer.amountMinor,
    toAmountMinor: transfer.toAmountMinor,
    fee,
    startDate: transfer.date,
  } as const;
  return saveRule(ledger, rule, moment, { note }).add;
}

/** Puts a transfer in the place of a stored entry of any type, and adds, moves or removes the fee with it. */
export function editTransfer(
  ledger: Ledger,
  stored: Entry,
  draft: TransferDraft,
  now: string,
  names: FeeNames,
): Change {
  const { fee, categories } = settleFee(ledger, draft.fee, names);
  const storedFee = feeOfEntry(ledger, stored);
  const transfer = transferOf(draft, stored);
  const movedFee = fee &&
    storedFee && {
      ...storedFee,
      ...fee,
      accountId: transfer.fromAccountId,
      date: transfer.date,
      // A restored fee can have a note of its own.
      note: storedFee.note === stored.note ? transfer.note : storedFee.note,
      updatedAt: now,
    };
  return {
    add: {
      entries: fee && !storedFee ? [feeExpense(transfer, fee)] : [],
      categories,
      exchangeRates: keptRates(ledger, draft, now),
    },
    update: { entries: movedFee ? [transfer, movedFee] : [transfer] },
    remove: { entries: storedFee && !fee ? [storedFee] : [] },
  };
}
