import { Fragment, type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/ui/Card';
import { IconBadge } from '../../components/ui/IconBadge';
import { ListRow } from '../../components/ui/ListRow';
import { type DueStatus, nextBills } from '../../ledger/scheduleStatus';
import { useLedger } from '../../state/LedgerProvider';
import { useToday } from '../../state/useToday';
import { NEW, useAppNavigation } from '../common/routes';
import { ConfirmSheet } from './components/ConfirmSheet';
import { DueActions } from './components/DueActions';
import { RuleRow } from './components/RuleRow';

const BILLS_SHOWN = 3;

/** The dashboard's next three bills. */
export function DueBillsCard(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const ledger = useLedger();
  const today = useToday();
  const bills = useMemo(() => nextBills(ledger, today), [ledger, today]);
  const [confirming, setConfirming] = useState<DueStatus | null>(null);
  const dueBeyond = bills
    .slice(BILLS_SHOWN)
    .filter(({ state }) => state === 'due').length;
  return (
    <Card
      list
      title={t('recurring.bills.title')}
      subtitle={
        dueBeyond > 0
          ? t('recurring.bills.moreDue', { count: dueBeyond })
          : undefined
      }
      action={{
        label: t('common.seeAll'),
        onPress: () => navigation.navigate('Recurring'),
        testID: 'all-bills',
      }}
      testID="due-bills"
    >
      {bills.slice(0, BILLS_SHOWN).map(status => (
        <Fragment key={status.rule.id}>
          <RuleRow status={status} />
          {status.state === 'due' && (
            <DueActions status={status} onConfirm={setConfirming} />
          )}
        </Fragment>
      ))}
      {bills.length === 0 && (
        <ListRow
          chevron
          title={t('recurring.bills.add')}
          subtitle={t('recurring.bills.empty')}
          leading={<IconBadge icon="repeat-outline" colour="accent" />}
          onPress={() => navigation.navigate('Rule', { id: NEW })}
        />
      )}
      {confirming && (
        <ConfirmSheet status={confirming} onClose={() => setConfirming(null)} />
      )}
    </Card>
  );
}
