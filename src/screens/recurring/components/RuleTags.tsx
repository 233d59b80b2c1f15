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
  return (
    <Row gap="xs" wrap>
      <Tag
        icon={automatic ? 'flash-outline' : 'hand-left-outline'}
        label={t(`recurring.status.${automatic ? 'automatic' : 'asks'}`)}
      />
      {transfer && crossesCurrencies(ledger, transfer) && (
        <Tag
          colour="transfer"
          label={`→ ${money(transfer.toAmountMinor, currencyOf(ledger, transfer.toAccountId))}`}
        />
      )}
      {transfer?.fee && (
        <Tag
          label={t('recurring.withFee', {
            amount: money(
              transfer.fee.amountMinor,
              currencyOf(ledger, transfer.accountId),
            ),
          })}
        />
      )}
    </Row>
  );
}
