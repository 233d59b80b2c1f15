import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/ui/Card';
import { budgetStatuses } from '../../../ledger/budgets';
import type { Month } from '../../../ledger/calendar';
import { useLedger } from '../../../state/LedgerProvider';
import { BudgetRow } from '../../budgets/components/BudgetRow';
import { CopyLastMonth } from '../../budgets/components/CopyLastMonth';
import { useAppNavigation } from '../../common/routes';

export function BudgetsCard({ month }: { month: Month }): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const period = { kind: 'month', month } as const;
  const statuses = budgetStatuses(useLedger(), period);
  const isEmpty = statuses.length === 0;
  return (
    <Card
      list={!isEmpty}
      title={t('budgets.title')}
      subtitle={isEmpty ? t('budgets.emptyMessage') : undefined}
      action={{
        label: t(isEmpty ? 'budgets.setUp' : 'common.edit'),
        onPress: () => navigate('Budgets', { month }),
      }}
    >
      {isEmpty && <CopyLastMonth month={month} />}
      {statuses.map(status => (
        <BudgetRow
          key={status.categoryId}
          status={status}
          onPress={({ id }) => navigate('Category', { id, scope: { period } })}
        />
      ))}
    </Card>
  );
}
