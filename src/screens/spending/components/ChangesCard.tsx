import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormats } from '../../../components/format/useFormats';
import { AppText } from '../../../components/ui/AppText';
import { Card } from '../../../components/ui/Card';
import { Icon } from '../../../components/ui/Icon';
import { IconBadge } from '../../../components/ui/IconBadge';
import { Touchable } from '../../../components/ui/Touchable';
import {
  type CategoryDifference,
  type Differences,
  largestDifferences,
  type OverviewScope,
} from '../../../ledger/comparison';
import { space } from '../../../theme';
import { useAppNavigation } from '../../common/routes';
import { useBaseMoney } from '../hooks/useBaseMoney';
import { useComparedWith } from '../hooks/useComparedWith';
import { toViewScope } from '../scope';
import { trendOf } from './trend';

const EACH_WAY = 3;

/** The largest rises and falls, in sentences. */
export function ChangesCard({
  differences,
  scope,
}: {
  differences: Differences;
  scope: OverviewScope;
}): ReactElement | null {
  const { t } = useTranslation();
  const formats = useFormats();
  const money = useBaseMoney();
  const navigation = useAppNavigation();
  const comparedWith = useComparedWith(scope.period, differences);
  const largest = largestDifferences(differences, EACH_WAY);
  // In a first period everything is new, which the list has already said.
  if (largest.length === 0 || differences.total?.percent === null) {
    return null;
  }

  function sentence(change: CategoryDifference): string {
    const { deltaMinor, previousMinor, percent, category } = change;
    const words = { name: category.name, amount: money(Math.abs(deltaMinor)) };
    if (percent === null) {
      return t('spending.change.began', words);
    }
    if (deltaMinor === -previousMinor) {
      return t('spending.change.ended', words);
    }
    return t(deltaMinor > 0 ? 'spending.change.rose' : 'spending.change.fell', {
      ...words,
      percent: formats.percent(percent, { signed: true }),
    });
  }

  return (
    <Card
      list
      title={t('spending.change.title')}
      subtitle={comparedWith}
      testID="what-changed"
      style={styles.card}
    >
      {largest.map(change => (
        <Touchable
          key={change.category.id}
          label={sentence(change)}
          onPress={() =>
            navigation.navigate('Category', {
              id: change.category.id,
              scope: toViewScope(scope),
            })
          }
          style={styles.line}
        >
          <IconBadge {...trendOf(change, scope.kind)} size={32} />
          <AppText variant="detail" style={styles.sentence}>
            {sentence(change)}
          </AppText>
          <Icon name="chevron-forward" size={18} colour="muted" />
        </Touchable>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: space.sm },
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.sm,
  },
  sentence: { flex: 1 },
});
