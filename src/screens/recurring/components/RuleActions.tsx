import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/ui/Button';
import { Notice } from '../../../components/ui/Notice';
import { Row } from '../../../components/ui/Row';
import type { Action } from '../../../components/ui/action';
import { setRuleActive } from '../../../ledger/schedule';
import { deleteRule } from '../../../ledger/scheduleEdits';
import type { RuleStatus } from '../../../ledger/scheduleStatus';
import type { RecurringRule } from '../../../ledger/schema';
import { useQuickSave } from '../../common/useQuickSave';
import { currentMoment } from '../currentMoment';

function usePauseOrResume({ id, name, active }: RecurringRule): Action {
  const { t } = useTranslation();
  const { save } = useQuickSave();
  return {
    label: t(active ? 'recurring.pause' : 'recurring.resume'),
    onPress: () =>
      save(
        ledger => setRuleActive(ledger, id, !active, currentMoment()),
        t(active ? 'recurring.paused' : 'recurring.resumed', { name }),
      ),
  };
}

/** Says why a rule is not running. */
export function HeldNotice({
  status,
}: {
  status: RuleStatus;
}): ReactElement | null {
  const { t } = useTranslation();
  const resume = usePauseOrResume(status.rule);
  if (status.state === 'archived') {
    return (
      <Notice
        tone="warning"
        title={t('recurring.status.archived', { account: status.account.name })}
        message={t('recurring.notices.archived')}
        testID="rule-held"
      />
    );
  }
  return status.state === 'paused' ? (
    <Notice
      title={t('recurring.status.paused')}
      message={t('recurring.notices.paused')}
      actions={[resume]}
      testID="rule-held"
    />
  ) : null;
}

interface RuleActionsProps {
  status: RuleStatus;
  onDeleted: () => void;
}

export function RuleActions({
  status: { rule },
  onDeleted,
}: RuleActionsProps): ReactElement {
  const { t } = useTranslation();
  const { save } = useQuickSave();
  const pauseOrResume = usePauseOrResume(rule);

  function remove(): void {
    const message = t('recurring.deleted', { name: rule.name });
    void save(ledger => deleteRule(ledger, rule.id), message, onDeleted);
  }

  return (
    <Row wrap>
      <Button
        {...pauseOrResume}
        grow
        compact
        variant="secondary"
        icon={rule.active ? 'pause-outline' : 'play-outline'}
        testID="rule-pause"
      />
      <Button
        grow
        compact
        variant="dangerText"
        icon="trash-outline"
        label={t('common.delete')}
        onPress={remove}
        testID="delete"
      />
    </Row>
  );
}
