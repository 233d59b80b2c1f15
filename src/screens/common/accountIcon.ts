import type { AccountType } from '../../ledger/schema';

export const ACCOUNT_ICONS: Record<AccountType, string> = {
  cash: 'cash-outline',
  bank: 'business-outline',
  wallet: 'wallet-outline',
  card: 'card-outline',
  savings: 'leaf-outline',
  debt: 'people-outline',
  loan: 'document-text-outline',
};
