import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FitText } from '../../../components/ui/FitText';
import { Icon } from '../../../components/ui/Icon';
import { Touchable } from '../../../components/ui/Touchable';
import type { Month } from '../../../ledger/calendar';
import { colours, radius, space } from '../../../theme';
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
    <View style={styles.row}>
      {actions.map(({ id, icon, open }) => (
        <Touchable
          key={id}
          label={t(`dashboard.actions.${id}`)}
          onPress={open}
          testID={`quick-${id}`}
          style={styles.action}
        >
          <View style={[styles.circle, { backgroundColor: colours[id] }]}>
            <Icon name={icon} size={26} colour="onAccent" />
          </View>
          <FitText variant="caption" align="center">
            {t(id === 'budget' ? 'budgets.title' : `common.${id}`)}
          </FitText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingVertical: space.xs },
  action: { flex: 1, alignItems: 'center', gap: space.xs + 2 },
  circle: {
    width: 52,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
});
