import * as z from 'zod';
import { isLiability } from '../../ledger/accounts';
import { isDay } from '../../ledger/calendar';
import {
  accountSchema,
  budgetSchema,
  exchangeRateSchema,
  settingsSchema,
  transactionSchema,
  transferSchema,
} from '../../ledger/schema';

// The ledger's own schemas, with what a file may leave out and what is stamped in its place.

const OTHER_INSTANT =
  /^(\d{4}-\d\d-\d\d)[T ]([\d:.]+)(?:(Z)|([+-]\d\d):?(\d\d))?$/;

/** Instants are ordered as text, so a script's space for the T, or its offset, is written our way. */
function inOwnForm(value: unknown): unknown {
  if (typeof value !== 'string' || (value[10] === 'T' && value.endsWith('Z'))) {
    return value;
  }
  const [, day = '', time, utc = '', hours, minutes] =
    OTHER_INSTANT.exec(value) ?? [];
  if (!isDay(day)) {
    return value;
  }
  // `toJSON` gives null for an impossible time, which is then refused.
  return hours
    ? new Date(`${day}T${time}${hours}:${minutes}`).toJSON()
    : `${day}T${time}${utc}`;
}

const instant = z.preprocess(inOwnForm, transactionSchema.shape.createdAt);
const note = transactionSchema.shape.note
  .nullish()
  .transform(text => text ?? '');
const list = z.custom<unknown[]>(Array.isArray, 'required');
const optionalList = list.nullish().transform(records => records ?? []);

export const outlineSchema = z.object({
  exportedAt: instant,
  settings: settingsSchema,
  missingMonths: z.array(budgetSchema.shape.month).catch([]),
  accounts: list,
  categories: list,
  transactions: list,
  transfers: optionalList,
  budgets: optionalList,
  recurringRules: optionalList,
  exchangeRates: optionalList,
});

export type Outline = z.infer<typeof outlineSchema>;

export const fileAccountSchema = accountSchema
  .extend({ createdAt: instant })
  .transform(account => {
    return isLiability(account.type) && account.openingBalanceMinor > 0
      ? { ...account, openingBalanceMinor: -account.openingBalanceMinor }
      : account;
  });

export const fileTransactionSchema = transactionSchema.extend({
  note,
  createdAt: instant,
  updatedAt: instant,
});

export const fileTransferSchema = transferSchema
  .extend({ note, createdAt: instant.nullish() })
  .transform(transfer => ({
    ...transfer,
    createdAt: transfer.createdAt ?? `${transfer.date}T12:00:00.000Z`,
  }));

export function fileBudgetSchema(
  base: string,
): z.ZodType<z.infer<typeof budgetSchema>> {
  return budgetSchema.extend({
    currency: budgetSchema.shape.currency.default(base),
  });
}

export function fileRateSchema(
  base: string,
): z.ZodType<z.infer<typeof exchangeRateSchema>> {
  const { shape } = exchangeRateSchema;
  return exchangeRateSchema.extend({
    base: shape.base.default(base),
    updatedAt: instant,
    ratePerBase: z.preprocess(
      rate => (typeof rate === 'number' ? String(rate) : rate),
      shape.ratePerBase,
    ),
  });
}
