import { useTranslation } from 'react-i18next';
import { rulesAfterArchive } from '../../ledger/schedule';
import type { Account } from '../../ledger/schema';
import { useToday } from '../../state/useToday';
import { useQuickSave } from '../common/useQuickSave';

/** Archives an account, or brings it back without its rules posting for the time between. */
export function useArchiving(account: Account): () => Promise<boolean> {
  const { t } = useTranslation();
  const today = useToday();
  const { save } = useQuickSave();
  const archived = !account.archived;
  return () =>
    save(
      ledger => ({
        update: {
          accounts: [{ ...account, archived }],
          recurringRules: rulesAfterArchive(ledger, account.id, today),
        },
      }),
      t(archived ? 'accounts.wasArchived' : 'accounts.wasUnarchived'),
    );
}
