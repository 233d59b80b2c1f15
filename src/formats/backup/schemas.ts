import * as z from 'zod';
import { isLiability } from '../../ledger/accounts';
import {
  accountSchema,
  budgetSchema,
  exchangeRateSchema,
  settingsSchema,
  transactionSchema,
  transferSchema,
} from '../../ledger/schema';

// The ledger's own schemas, with what a file may leave out and what is stamped in its place.

const instant = transactionSchema.shape.createdAt;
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

export const fileAccountSchema = accountSchema.transform(account => {
  return isLiability(account.type) && account.openingBalanceMinor > 0
    ? { ...account, openingBalanceMinor: -account.openingBalanceMinor }
    : account;
});

export const fileTransactionSchema = transactionSchema.extend({ note });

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
    ratePerBase: z.preprocess(
      rate => (typeof rate === 'number' ? String(rate) : rate),
      shape.ratePerBase,
    ),
  });
}
