import { Fragment, type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/ui/Card';
import { EmptyState } from '../../components/ui/EmptyState';
import { PushedScreen } from '../../components/ui/PushedScreen';
import { SectionTitle } from '../../components/ui/SectionTitle';
import {
  type DueStatus,
  type RuleStatus,
  ruleStatuses,
} from '../../ledger/scheduleStatus';
import { useLedger } from '../../state/LedgerProvider';
import { useToday } from '../../state/useToday';
import { NEW, useAppNavigation } from '../common/routes';
import { ConfirmSheet } from './components/ConfirmSheet';
import { DueActions } from './components/DueActions';
import { RuleRow } from './components/RuleRow';
import { RuleTags } from './components/RuleTags';

const SECTIONS = ['due', 'upcoming', 'idle'] as const;

function sectionOf({ state }: RuleStatus): (typeof SECTIONS)[number] {
  return state === 'due' || state === 'upcoming' ? state : 'idle';
}

export function RecurringScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const ledger = useLedger();
  const today = useToday();
  const statuses = useMemo(() => ruleStatuses(ledger, today), [ledger, today]);
  const [confirming, setConfirming] = useState<DueStatus | null>(null);
  const add = {
    label: t('recurring.add'),
    onPress: () => navigation.navigate('Rule', { id: NEW }),
  };
  return (
    <PushedScreen
      title={t('recurring.title')}
      action={{ ...add, icon: 'add', testID: 'rule-add' }}
      testID="recurring"
    >
      {statuses.length === 0 && (
        <EmptyState
          icon="repeat-outline"
          title={t('recurring.empty.title')}
          message={t('recurring.empty.message')}
          action={add}
        />
      )}
      {SECTIONS.map(section => {
        const members = statuses.filter(each => sectionOf(each) === section);
        return (
          <Fragment key={section}>
            {members.length > 0 && (
              <SectionTitle title={t(`recurring.sections.${section}`)} />
            )}
            {members.map(status => (
              <Card key={status.rule.id} list>
                <RuleRow status={status}>
                  <RuleTags status={status} />
                </RuleRow>
                {status.state === 'due' && (
                  <DueActions status={status} onConfirm={setConfirming} />
                )}
              </Card>
            ))}
          </Fragment>
        );
      })}
      {confirming && (
        <ConfirmSheet status={confirming} onClose={() => setConfirming(null)} />
      )}
    </PushedScreen>
  );
}
