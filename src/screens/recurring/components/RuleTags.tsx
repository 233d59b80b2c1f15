import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../../components/format/useFormats';
import { Row } from '../../../components/ui/Row';
import { Tag } from '../../../components/ui/Tag';
import { currencyOf } from '../../../ledger/ledger';
import {
  crossesCurrencies,
  postsItself,
  type RuleStatus,
} from '../../../ledger/scheduleStatus';
import { useLedger } from '../../../state/LedgerProvider';

/** What a row has no room for: how the rule posts, why it is held, and a transfer's other amounts. */
export function RuleTags({
  status,
}: {
  status: RuleStatus;
}): ReactElement | null {
  const { rule } = status;
  const { t } = useTranslation();
  const { money } = useFormats();
  const ledger = useLedger();
  if (status.state === 'archived') {
    return (
      <Tag
        icon="archive-outline"
        colour="warning"
        label={t('recurring.status.archived', { account: status.account.name })}
      />
    );
  }
  if (!('date' in status)) {
    return null;
  }
  const automatic = postsItself(ledger, rule);
  const transfer = rule.kind === 'transfer' ? rule : null;
  const fee = transfer?.fee;
  const arrives =
    transfer &&
    crossesCurrencies(ledger, transfer) &&
    money(transfer.toAmountMinor, currencyOf(ledger, transfer.toAccountId));
  if (!automatic && !arrives && !fee) {
    return null;
  }
  return (
    <Row gap="xs" wrap>
      {automatic && (
        <Tag icon="flash-outline" label={t('recurring.status.automatic')} />
      )}
      {arrives && <Tag colour="transfer" label={`→ ${arrives}`} />}
      {fee && (
        <Tag
          label={t('recurring.withFee', {
            amount: money(fee.amountMinor, currencyOf(ledger, rule.accountId)),
          })}
        />
      )}
    </Row>
  );
}
