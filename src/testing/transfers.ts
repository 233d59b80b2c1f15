import type { TransferDraft } from '../ledger/transferEdits';

export const MOMENT = { today: '2027-01-06', now: '2027-01-06T11:00:00.000Z' };
export const FEE_NAMES = { own: 'Fees', known: ['Fees', 'Gebühren'] };

/** From bank to savings, today. */
export function transferDraft(
  amountMinor: number,
  fields: Partial<TransferDraft> = {},
): TransferDraft {
  return {
    id: 'move',
    fromAccountId: 'bank',
    toAccountId: 'savings',
    amountMinor,
    toAmountMinor: amountMinor,
    fee: null,
    date: MOMENT.today,
    note: '',
    keepRate: false,
    ...fields,
  };
}
