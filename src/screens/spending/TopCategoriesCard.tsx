import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormats } from '../../components/format/useFormats';
import { AppText } from '../../components/ui/AppText';
import { Card } from '../../components/ui/Card';
import { Row } from '../../components/ui/Row';
import { Touchable } from '../../components/ui/Touchable';
import { useTextRoom } from '../../components/ui/useTextScale';
import type { Month } from '../../ledger/calendar';
import type { OverviewScope } from '../../ledger/comparison';
import { categoryRows } from '../../ledger/overview';
import { totalsOf } from '../../ledger/totals';
import { monthRange } from '../../ledger/periods';
import { useLedger } from '../../state/LedgerProvider';
import { colourValue, radius, space } from '../../theme';
import { GapTags } from '../common/GapTags';
import { useAppNavigation } from '../common/routes';
import { WhenLoaded } from '../common/WhenLoaded';
import { useBaseMoney } from './hooks/useBaseMoney';
import { type Slice, useSlices } from './hooks/useSlices';
import { toViewScope } from './scope';

const TOP_FIVE_AND_REST = { maxSlices: 6, minShare: 0 };

export function TopCategoriesCard({ month }: { month: Month }): ReactElement {
  const { monthStartDay } = useLedger().settings;
  return (
    <WhenLoaded range={monthRange(month, monthStartDay)}>
      <TopCategories month={month} />
    </WhenLoaded>
  );
}

function TopCategories({ month }: { month: Month }): ReactElement {
  const { t } = useTranslation();
  const { percent } = useFormats();
  const money = useBaseMoney();
  const ledger = useLedger();
  const room = useTextRoom(80);
  const navigation = useAppNavigation();
  const scope: OverviewScope = {
    period: { kind: 'month', month },
    kind: 'expense',
  };
  const range = monthRange(month, ledger.settings.monthStartDay);
  const slices = useSlices(categoryRows(ledger, scope), TOP_FIVE_AND_REST);
  const spoken = ({ label, amountMinor, share }: Slice): string =>
    [label, money(amountMinor), percent(share)].join(', ');

  function open(): void {
    navigation.navigate('Spending', { scope: toViewScope(scope) });
  }

  return (
    <Card
      title={t('spending.topCategories')}
      subtitle={slices.length === 0 ? t('spending.empty.expense') : undefined}
      action={{
        label: t('common.seeAll'),
        onPress: open,
        testID: 'open-spending',
      }}
    >
      {slices.length > 0 && (
        <Touchable
          label={slices.map(spoken).join('; ')}
          onPress={open}
          testID="top-categories"
          style={styles.body}
        >
          <View style={styles.band}>
            {slices.map(({ id, colour, share }) => (
              <View
                key={id}
                style={[
                  styles.part,
                  { flexGrow: share, backgroundColor: colourValue(colour) },
                ]}
              />
            ))}
          </View>
          {slices.map(({ id, label, colour, share, amountMinor }) => (
            <Row
              key={id}
              wrap
              gap="sm"
              justify="flex-end"
              testID={`top-category-${id}`}
            >
              <View
                style={[styles.dot, { backgroundColor: colourValue(colour) }]}
              />
              <AppText variant="label" numberOfLines={1} style={room}>
                {label}
              </AppText>
              <AppText variant="label" align="right" style={styles.amount}>
                {money(amountMinor)}
              </AppText>
              <AppText
                variant="detail"
                colour="muted"
                align="right"
                style={styles.share}
              >
                {percent(share)}
              </AppText>
            </Row>
          ))}
        </Touchable>
      )}
      <GapTags gaps={totalsOf(ledger, { range }).gaps.expense} />
    </Card>
  );
}

const styles = StyleSheet.create({
  body: { gap: space.md },
  band: {
    height: space.md,
    flexDirection: 'row',
    gap: 2,
    overflow: 'hidden',
    marginVertical: space.xs,
    borderRadius: radius.round,
  },
  part: { minWidth: 2 },
  dot: { width: 10, height: 10, borderRadius: radius.round },

  amount: { maxWidth: '100%' },
  share: { minWidth: space.huge },
});
