import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../components/format/useFormats';
import { IconBadge } from '../../components/ui/IconBadge';
import { ListRow } from '../../components/ui/ListRow';
import { Tag } from '../../components/ui/Tag';
import { holdingOf } from '../../ledger/holdings';
import type { Account } from '../../ledger/schema';
import { useLedger } from '../../state/LedgerProvider';
import { ACCOUNT_ICONS } from '../common/accountIcon';
import { useAppNavigation } from '../common/routes';

interface AccountRowProps {
  account: Account;
  subtitle?: string;
  balanceTestID?: string;
}

/** An account with its balance, for a list card. It opens the account's page. */
export function AccountRow({
  account,
  subtitle,
  balanceTestID,
}: AccountRowProps): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const navigation = useAppNavigation();
  const ledger = useLedger();
  const { id, name, type, colour, currency, archived } = account;
  const { baseCurrency } = ledger.settings;
  const { balanceMinor, baseMinor } = holdingOf(ledger, account);
  const balance = formats.money(balanceMinor, currency);
  const lacksRate = baseMinor === null;
  return (
    <ListRow
      title={name}
      subtitle={subtitle}
      leading={
        <IconBadge
          icon={ACCOUNT_ICONS[type]}
          colour={archived ? 'muted' : colour}
        />
      }
      value={balance}
      valueColour={balanceMinor < 0 ? 'expense' : 'text'}
      valueDetail={
        lacksRate || currency === baseCurrency
          ? undefined
          : `≈ ${formats.money(baseMinor, baseCurrency)}`
      }
      valueTestID={balanceTestID}
      label={
        lacksRate
          ? [name, balance, t('common.rateMissing')].join(', ')
          : undefined
      }
      onPress={() => navigation.navigate('Account', { id })}
      testID={`account-${id}`}
    >
      {lacksRate && <Tag label={t('common.rateMissing')} colour="warning" />}
    </ListRow>
  );
}
