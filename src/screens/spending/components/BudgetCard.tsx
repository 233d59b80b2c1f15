import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/ui/AppText';
import { Card } from '../../../components/ui/Card';
import { FitText } from '../../../components/ui/FitText';
import { Row } from '../../../components/ui/Row';
import { useTextRoom } from '../../../components/ui/useTextScale';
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
import { colours, radius, space } from '../../../theme';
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
        action={{
          label: t(isSet ? 'spending.budget.edit' : 'spending.budget.set'),
          onPress: () => setEditing(true),
          testID: 'limit-set',
        }}
      >
        {budget && <BudgetBar use={budget} testID="drill-limit" />}
        {budget && <GapTags gaps={budget.gaps} />}
        {pace && <PaceFigures pace={pace} />}
      </Card>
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

function PaceFigures({
  pace: { perDayMinor, daysLeft, aheadMinor },
}: {
  pace: Pace;
}): ReactElement {
  const { t } = useTranslation();
  const money = useBaseMoney();
  const figure = [styles.figure, useTextRoom(140)];
  const isAhead = aheadMinor > 0;
  return (
    <Row gap="sm" align="stretch" wrap>
      <View accessible style={figure}>
        <FitText variant="subtitle" testID="left-per-day">
          {money(perDayMinor)}
        </FitText>
        <AppText variant="detail" colour="muted">
          {t('spending.budget.perDay', { count: daysLeft })}
        </AppText>
      </View>
      <View accessible style={figure}>
        <FitText
          variant="subtitle"
          colour={isAhead ? 'warning' : 'accent'}
          testID="pace"
        >
          {t(isAhead ? 'spending.budget.ahead' : 'spending.budget.onTrack')}
        </FitText>
        <AppText variant="detail" colour="muted" testID="pace-detail">
          {t(isAhead ? 'spending.budget.aheadBy' : 'spending.budget.behindBy', {
            amount: money(Math.abs(aheadMinor)),
          })}
        </AppText>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  figure: {
    padding: space.md,
    borderRadius: radius.control,
    backgroundColor: colours.raised,
  },
});
