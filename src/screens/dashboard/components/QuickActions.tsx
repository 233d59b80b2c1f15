import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RoundAction } from '../../../components/ui/RoundAction';
import { Row } from '../../../components/ui/Row';
import type { Month } from '../../../ledger/calendar';
import { NEW, useAppNavigation } from '../../common/routes';

export function QuickActions({ month }: { month: Month }): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const actions = [
    {
      id: 'income',
      icon: 'add',
      open: () => navigate('Transaction', { id: NEW, kind: 'income' }),
    },
    {
      id: 'expense',
      icon: 'remove',
      open: () => navigate('Transaction', { id: NEW, kind: 'expense' }),
    },
    {
      id: 'transfer',
      icon: 'swap-horizontal',
      open: () => navigate('Transfer', { id: NEW }),
    },
    {
      id: 'budget',
      icon: 'pie-chart-outline',
      open: () => navigate('Budgets', { month }),
    },
  ] as const;
  return (
    <Row gap="xs" align="flex-start">
      {actions.map(({ id, icon, open }) => (
        <RoundAction
          key={id}
          icon={icon}
          colour={id}
          label={t(`dashboard.actions.${id}`)}
          caption={t(id === 'budget' ? 'budgets.title' : `common.${id}`)}
          onPress={open}
          testID={`quick-${id}`}
        />
      ))}
    </Row>
  );
}
