import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../../components/format/useFormats';
import { AmountField } from '../../../components/forms/AmountField';
import { Notice } from '../../../components/ui/Notice';
import type { Entry } from '../../../ledger/entries';
import { previewTransfer } from '../../../ledger/transferPreview';
import { useFieldRules } from '../../common/useFieldRules';
import { readTransfer } from '../transferValues';
import { AccountsNeeded } from './AccountsNeeded';
import { FeeFields } from './FeeFields';
import { RateReport } from './RateReport';
import { ReceivedField } from './ReceivedField';
import { RecentRoutes } from './RecentRoutes';
import { RouteCards } from './RouteCards';
import type { TransferPartProps } from './transferPartProps';
import { TransferShortcuts } from './TransferShortcuts';

interface TransferFieldsProps extends Omit<TransferPartProps, 'reading'> {
  /** The stored entries that saving takes the place of. */
  replaced?: readonly Entry[];
  /** It describes a rule, so nothing is said or offered about today's balances and rate. */
  scheduled?: boolean;
}

/** A transfer's amounts, accounts and fee. */
export function TransferFields({
  replaced = [],
  scheduled = false,
  ...props
}: TransferFieldsProps): ReactElement {
  const { ledger, value, onChange, showErrors } = props;
  const { t } = useTranslation();
  const { locale } = useFormats();
  const rules = useFieldRules();
  const reading = readTransfer(ledger, value, locale);
  const { from, to, currency, toCurrency } = reading;
  const preview = scheduled ? null : previewTransfer(ledger, reading, replaced);
  const usable = ledger.accounts.filter(
    account => !account.archived || account === from || account === to,
  );
  // With something to pay off, the keyboard would cover the shortcut for it.
  const startsTyping =
    value.amount === '' && usable.length >= 2 && preview?.owedMinor === 0;
  const part = { ...props, reading };

  return (
    <>
      <AccountsNeeded
        needed={usable.length < 2}
        message={t('entry.needsTwoAccounts')}
        onCreated={id => onChange(from ? { toId: id } : { fromId: id })}
      />
      <AmountField
        hero
        autoFocus={startsTyping}
        label={t(toCurrency ? 'entry.sent' : 'common.amount')}
        testID="transfer-amount"
        colour="transfer"
        currency={currency}
        error={
          showErrors ? rules.checkAmount(value.amount, currency) : undefined
        }
        value={value.amount}
        onChange={amount => onChange({ amount })}
      />
      {!scheduled && replaced.length === 0 && <RecentRoutes {...part} />}
      <RouteCards {...part} preview={preview} />
      {from && preview?.overdraws && (
        <Notice
          tone="warning"
          testID="transfer-overdraws"
          message={t('entry.overdraws', { name: from.name })}
        />
      )}
      {toCurrency && (
        <>
          <ReceivedField {...part} currency={toCurrency} />
          <RateReport {...part} currency={toCurrency} offersKeep={!scheduled} />
        </>
      )}
      <TransferShortcuts {...part} preview={preview} />
      {value.fee !== null && <FeeFields {...part} text={value.fee} />}
    </>
  );
}
