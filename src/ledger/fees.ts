import type { Transaction, Transfer, TransferRule } from './schema';

/** In the currency of the account that the transfer leaves. */
export type Fee = NonNullable<TransferRule['fee']>;

/** The expense that books a transfer's fee. It sorts directly after the transfer. */
export function feeExpense(
  transfer: Transfer,
  { amountMinor, categoryId }: Fee,
): Transaction {
  return {
    id: `${transfer.id}-fee`,
    kind: 'expense',
    accountId: transfer.fromAccountId,
    categoryId,
    amountMinor,
    date: transfer.date,
    note: transfer.note,
    receiptImagePath: null,
    recurringId: transfer.recurringId,
    transferId: transfer.id,
    createdAt: transfer.createdAt,
    updatedAt: transfer.createdAt,
  };
}
