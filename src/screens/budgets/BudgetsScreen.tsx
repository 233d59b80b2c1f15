import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../components/format/useFormats';
import { Card } from '../../components/ui/Card';
import { Icon } from '../../components/ui/Icon';
import { IconBadge } from '../../components/ui/IconBadge';
import { ListRow } from '../../components/ui/ListRow';
import { PushedScreen } from '../../components/ui/PushedScreen';
import { budgetStatuses, overallBudgetUse } from '../../ledger/budgets';
import type { Month } from '../../ledger/calendar';
import { monthRange } from '../../ledger/periods';
import type { Category } from '../../ledger/schema';
import { totalsOf } from '../../ledger/totals';
import { mergeGaps } from '../../ledger/valuation';
import { useLedger, useSettings } from '../../state/LedgerProvider';
import { useCurrentMonth } from '../../state/useToday';
import { BudgetBar } from '../common/BudgetBar';
import { GapTags } from '../common/GapTags';
import { LimitSheet } from '../common/LimitSheet';
import { MonthStepper } from '../common/MonthStepper';
import { useParams } from '../common/routes';
import { WhenLoaded } from '../common/WhenLoaded';
import { BudgetRow } from './components/BudgetRow';
import { CopyLastMonth } from './components/CopyLastMonth';

export function BudgetsScreen(): ReactElement {
  const { t } = useTranslation();
  const current = useCurrentMonth();
  const [month, setMonth] = useState(useParams<'Budgets'>()?.month ?? current);
  const [editing, setEditing] = useState<Category | null>(null);
  return (
    <PushedScreen title={t('budgets.title')}>
      <MonthStepper month={month} onChange={setMonth} />
      <WhenLoaded range={monthRange(month, useSettings().monthStartDay)}>
        <Limits month={month} onEdit={setEditing} />
      </WhenLoaded>
      {editing && (
        <LimitSheet
          category={editing}
          month={month}
          onClose={() => setEditing(null)}
        />
      )}
    </PushedScreen>
  );
}

function Limits({
  month,
  onEdit,
}: {
  month: Month;
  onEdit: (category: Category) => void;
}): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const ledger = useLedger();
  const { baseCurrency, monthStartDay } = ledger.settings;
  const statuses = budgetStatuses(ledger, { kind: 'month', month });
  const overall = overallBudgetUse(statuses);
  const totals = totalsOf(ledger, { range: monthRange(month, monthStartDay) });
  const unlimited = ledger.categories
    .filter(
      ({ id, kind, archived }) =>
        kind === 'expense' &&
        !archived &&
        !statuses.some(status => status.categoryId === id),
    )
    .map(category => ({
      category,
      spent: totals.categories.find(total => total.categoryId === category.id),
    }));
  return (
    <>
      {statuses.length > 1 && (
        <Card title={t('budgets.overall')}>
          <BudgetBar use={overall} testID="budget-overall" />
          <GapTags gaps={overall.gaps} />
        </Card>
      )}
      {statuses.length > 0 && (
        <Card list>
          {statuses.map(status => (
            <BudgetRow
              key={status.categoryId}
              status={status}
              onPress={onEdit}
            />
          ))}
        </Card>
      )}
      <CopyLastMonth month={month} />
      {(unlimited.length > 0 || statuses.length === 0) && (
        <Card
          list
          title={t('budgets.withoutLimit')}
          subtitle={
            statuses.length === 0 ? t('budgets.emptyMessage') : undefined
          }
        >
          {unlimited.map(({ category, spent }) => (
            <ListRow
              key={category.id}
              title={category.name}
              subtitle={
                spent &&
                t('budgets.spent', {
                  amount: formats.money(spent.amountMinor, baseCurrency),
                })
              }
              leading={
                <IconBadge icon={category.icon} colour={category.colour} />
              }
              trailing={
                <Icon name="add-circle-outline" size={24} colour="accent" />
              }
              onPress={() => onEdit(category)}
              testID={`budget-${category.id}`}
            />
          ))}
          <GapTags
            gaps={mergeGaps(unlimited.map(({ spent }) => spent?.gaps ?? {}))}
          />
        </Card>
      )}
    </>
  );
}
