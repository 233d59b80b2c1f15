import * as z from 'zod';
import { isDay } from './calendar';
import { isCurrency } from './currencies';
import { MAX_AMOUNT_MINOR } from './money';

// Hermes and the browser's content policy both rule out generated code.
z.config({ jitless: true });

export const SCHEMA_VERSION = 1;
export const MAX_LENGTH = {
  accountName: 40,
  categoryName: 30,
  ruleName: 40,
  note: 200,
} as const;
export const ACCOUNT_TYPES = [
  'cash',
  'bank',
  'wallet',
  'card',
  'savings',
  'debt',
  'loan',
] as const;
export const FREQUENCIES = ['weekly', 'monthly', 'yearly'] as const;
export const LOCK_DELAYS = [0, 60, 300] as const;
export const LAST_START_DAY = 28;

/** Each rule's message is one of these, for the screens to translate. */
const FIELD_PROBLEMS = [
  'required',
  'tooLong',
  'notWhole',
  'notPositive',
  'negative',
  'tooLarge',
  'badDate',
  'unknownCurrency',
  'badRate',
  'invalid',
] as const;
export type FieldProblem = (typeof FIELD_PROBLEMS)[number];

/** The problem that a failed rule's message stands for. */
export function fieldProblemOf(message: string | undefined): FieldProblem {
  return FIELD_PROBLEMS.find(problem => problem === message) ?? 'invalid';
}

function fitsIn(limit: number): (text: string) => boolean {
  // An emoji counts as one character.
  return text => text.length <= limit || [...text].length <= limit;
}

function name(limit: number): z.ZodString {
  return z
    .string('required')
    .trim()
    .min(1, 'required')
    .refine(fitsIn(limit), 'tooLong');
}

const id = z.string('required').min(1, 'required');
const optionalId = id.nullable().default(null);
const day = z.string('badDate').refine(isDay, 'badDate');
const month = z
  .string('badDate')
  .refine(text => isDay(`${text}-01`), 'badDate');
const instant = z.iso.datetime({ offset: true, local: true, error: 'badDate' });
const currency = z
  .string('unknownCurrency')
  .refine(isCurrency, 'unknownCurrency');
const colour = z
  .string()
  .regex(/^#[0-9a-f]{6}$/i)
  .catch('#A1A1AA');
const note = z.string().refine(fitsIn(MAX_LENGTH.note), 'tooLong');
const signedAmount = z
  .number('notWhole')
  .min(-MAX_AMOUNT_MINOR, 'tooLarge')
  .max(MAX_AMOUNT_MINOR, 'tooLarge')
  .int('notWhole');
const amount = signedAmount.positive('notPositive');
const categoryKind = z.enum(['income', 'expense']);

export const accountSchema = z.object({
  id,
  name: name(MAX_LENGTH.accountName),
  type: z.enum(ACCOUNT_TYPES),
  currency,
  openingBalanceMinor: signedAmount,
  colour,
  archived: z.boolean(),
  createdAt: instant,
});

export const categorySchema = z.object({
  id,
  name: name(MAX_LENGTH.categoryName),
  kind: categoryKind,
  icon: z.string(),
  colour,
  archived: z.boolean(),
});

export const transactionSchema = z.object({
  id,
  kind: categoryKind,
  accountId: id,
  categoryId: id,
  amountMinor: amount,
  date: day,
  note,
  receiptImagePath: z.string().nullable().default(null),
  recurringId: optionalId,
  /** Set on a transfer's fee. */
  transferId: optionalId,
  createdAt: instant,
  updatedAt: instant,
});

export const transferSchema = z.object({
  id,
  fromAccountId: id,
  toAccountId: id,
  amountMinor: amount,
  toAmountMinor: amount,
  date: day,
  note,
  recurringId: optionalId,
  createdAt: instant,
});

export const budgetSchema = z.object({
  id,
  month,
  categoryId: id,
  limitMinor: signedAmount.nonnegative('negative'),
  currency,
});

const schedule = z.object({
  id,
  name: name(MAX_LENGTH.ruleName),
  amountMinor: amount,
  accountId: id,
  frequency: z.enum(FREQUENCIES),
  startDate: day,
  endDate: day.nullable().default(null),
  nextDue: day,
  autoPost: z.boolean(),
  active: z.boolean(),
});

export const billRuleSchema = schedule.extend({
  kind: categoryKind,
  categoryId: id,
});

const transferRuleSchema = schedule.extend({
  kind: z.literal('transfer'),
  categoryId: z.null().default(null),
  toAccountId: id,
  toAmountMinor: amount,
  fee: z
    .object({ amountMinor: amount, categoryId: id })
    .nullable()
    .default(null),
});

export const recurringRuleSchema = z.discriminatedUnion('kind', [
  billRuleSchema,
  transferRuleSchema,
]);

export const exchangeRateSchema = z.object({
  currency,
  base: currency,
  /** Units of `currency` for one unit of `base`. */
  ratePerBase: z
    .string('badRate')
    .regex(/^(?=.*[1-9])\d{1,15}(\.\d{1,24})?$/, 'badRate'),
  updatedAt: instant,
});

export const settingsSchema = z.object({
  language: z.string(),
  baseCurrency: currency,
  lockDelaySec: z.literal(LOCK_DELAYS).default(60),
  monthStartDay: z.int().min(1).max(LAST_START_DAY).default(1),
  remindersEnabled: z.boolean().default(false),
});

/** What this device remembers for convenience. It is stored with the ledger and left out of backups. */
export const deviceMemorySchema = z.object({
  firstRunDone: z.boolean().default(false),
  /** A first run that restored a backup has skipped the PIN step. */
  offerPin: z.boolean().default(false),
  lastAccountId: optionalId,
  lastTransferFromId: optionalId,
  lastTransferToId: optionalId,
  lastBackupAt: instant.nullable().default(null),
  /** The file that holds the data from before the last restore. */
  safetyCopy: z.string().nullable().default(null),
});

export type Account = z.infer<typeof accountSchema>;
export type AccountType = Account['type'];
export type Category = z.infer<typeof categorySchema>;
export type CategoryKind = Category['kind'];
export type Transaction = z.infer<typeof transactionSchema>;
export type Transfer = z.infer<typeof transferSchema>;
export type Budget = z.infer<typeof budgetSchema>;
export type BillRule = z.infer<typeof billRuleSchema>;
export type TransferRule = z.infer<typeof transferRuleSchema>;
export type RecurringRule = BillRule | TransferRule;
export type ExchangeRate = z.infer<typeof exchangeRateSchema>;
export type Settings = z.infer<typeof settingsSchema>;
export type DeviceMemory = z.infer<typeof deviceMemorySchema>;
