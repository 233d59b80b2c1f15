import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../../components/format/useFormats';
import { AppText } from '../../../components/ui/AppText';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { FigureTile } from '../../../components/ui/FigureTile';
import { Row } from '../../../components/ui/Row';
import { budgetsOf, type BudgetUse } from '../../../ledger/budgets';
import {
  nearestMonth,
  type Pace,
  paceOf,
} from '../../../ledger/categoryDetail';
import type { DrillScope } from '../../../ledger/drillDown';
import { limitsApply } from '../../../ledger/overview';
import type { Category } from '../../../ledger/schema';
import { useLedger } from '../../../state/LedgerProvider';
import { useToday } from '../../../state/useToday';
import { BudgetBar } from '../../common/BudgetBar';
import { GapTags } from '../../common/GapTags';
import { LimitSheet } from '../../common/LimitSheet';
import { useBaseMoney } from '../hooks/useBaseMoney';

interface BudgetCardProps {
  category: Category;
  scope: DrillScope;
  budget: BudgetUse | null;
}

/** A category's limit and the way to set it, and for the running month its pace. */
export function BudgetCard({
  category,
  scope,
  budget,
}: BudgetCardProps): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const ledger = useLedger();
  const today = useToday();
  const [editing, setEditing] = useState(false);
  const title = t('spending.budget.title');
  if (!limitsApply(scope)) {
    return <Card title={title} subtitle={t('spending.budget.notShown')} />;
  }
  const { monthStartDay } = ledger.settings;
  const month = nearestMonth(scope.period, monthStartDay, today);
  const isSet = budgetsOf(ledger, month).some(
    ({ categoryId }) => categoryId === category.id,
  );
  const pace = budget && paceOf(ledger, scope, budget, today);
  return (
    <>
      <Card
        title={title}
        subtitle={budget ? undefined : t('spending.budget.none')}
      >
        {budget && <BudgetBar use={budget} testID="drill-limit" />}
        {budget && <GapTags gaps={budget.gaps} />}
        <Button
          compact
          variant={isSet ? 'secondary' : 'outline'}
          label={t(isSet ? 'spending.budget.edit' : 'spending.budget.set', {
            month: formats.month(month),
          })}
          onPress={() => setEditing(true)}
          testID="limit-set"
        />
      </Card>
      {pace && <PaceTiles pace={pace} />}
      {editing && (
        <LimitSheet
          category={category}
          month={month}
          onClose={() => setEditing(false)}
        />
      )}
    </>
  );
}

function PaceTiles({
  pace: { perDayMinor, daysLeft, aheadMinor },
}: {
  pace: Pace;
}): ReactElement {
  const { t } = useTranslation();
  const money = useBaseMoney();
  const isAhead = aheadMinor > 0;
  const note = (text: string): ReactElement => (
    <AppText variant="detail" colour="muted">
      {text}
    </AppText>
  );
  return (
    <Row>
      <FigureTile
        label={t('spending.budget.perDay')}
        value={money(perDayMinor)}
        icon="calendar-outline"
        colour="budget"
        badge={note(t('spending.budget.daysLeft', { count: daysLeft }))}
        testID="left-per-day"
      />
      <FigureTile
        label={t('spending.budget.pace')}
        value={t(isAhead ? 'spending.budget.ahead' : 'spending.budget.onTrack')}
        icon="speedometer-outline"
        colour={isAhead ? 'warning' : 'accent'}
        badge={note(
          t(isAhead ? 'spending.budget.aheadBy' : 'spending.budget.behindBy', {
            amount: money(Math.abs(aheadMinor)),
          }),
        )}
        testID="pace"
      />
    </Row>
  );
}
