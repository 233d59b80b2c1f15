import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/ui/Notice';
import { AccountSheet } from '../../common/AccountSheet';

interface AccountsNeededProps {
  message: string;
  onCreated: (accountId: string) => void;
  /** It stays mounted, as its sheet must outlive the need by a moment. */
  needed: boolean;
}

/** Says that an account is missing, and adds one without leaving the form. */
export function AccountsNeeded({
  message,
  onCreated,
  needed,
}: AccountsNeededProps): ReactElement {
  const { t } = useTranslation();
  const [creating, setCreating] = useState(false);
  const add = {
    label: t('entry.addAccount'),
    testID: 'entry-add-account',
    onPress: () => setCreating(true),
  };
  return (
    <>
      {needed && (
        <Notice testID="accounts-needed" message={message} actions={[add]} />
      )}
      {creating && (
        <AccountSheet
          onSaved={({ id }) => onCreated(id)}
          onClose={() => setCreating(false)}
        />
      )}
    </>
  );
}
