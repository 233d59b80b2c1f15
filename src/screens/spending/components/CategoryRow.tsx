import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormats } from '../../../components/format/useFormats';
import { AppText } from '../../../components/ui/AppText';
import { Row } from '../../../components/ui/Row';
import { Stack } from '../../../components/ui/Stack';
import { Touchable } from '../../../components/ui/Touchable';
import { useTextRoom } from '../../../components/ui/useTextScale';
import type { OverviewRow } from '../../../ledger/overview';
import { hasGaps } from '../../../ledger/valuation';
import { radius, space, tint, TOUCH_TARGET } from '../../../theme';
import { BudgetBar, useBudgetTexts } from '../../common/BudgetBar';
import { GapTags } from '../../common/GapTags';
import { useBaseMoney } from '../hooks/useBaseMoney';
import { ShareRing } from './ShareRing';
import { trendOf } from './trend';

interface CategoryRowProps {
  row: OverviewRow;
  selected: boolean;
  onToggle: () => void;
  onOpen: () => void;
}

/** Two targets side by side: the ring selects the slice, and the rest opens the category. */
export function CategoryRow({
  row: { category, amountMinor, share, count, change, budget, gaps },
  selected,
  onToggle,
  onOpen,
}: CategoryRowProps): ReactElement {
  const { t } = useTranslation();
  const { percent } = useFormats();
  const amount = useBaseMoney()(amountMinor);
  const budgetTexts = useBudgetTexts();
  const room = useTextRoom(96);
  const { id, name } = category;
  const details = [
    percent(share),
    t('common.entries', { count }),
    ...(category.archived ? [t('common.archived')] : []),
  ];
  const changeText =
    change &&
    (change.percent === null
      ? t('spending.change.new')
      : percent(change.percent, { signed: true }));
  const spoken = [
    name,
    amount,
    ...details,
    changeText && t('spending.change.spoken', { change: changeText }),
    ...(budget ? Object.values(budgetTexts(budget)) : []),
  ];
  const highlight = selected && { backgroundColor: tint(category.colour, 0.1) };
  return (
    <View testID={`category-row-${id}`} style={[styles.row, highlight]}>
      <Row gap="none" align="stretch">
        <Touchable
          role="checkbox"
          aria-checked={selected}
          label={t('spending.showInCharts', { name })}
          onPress={onToggle}
          testID={`category-select-${id}`}
          style={styles.ring}
        >
          <ShareRing category={category} share={share} selected={selected} />
        </Touchable>
        <Touchable
          label={spoken.filter(Boolean).join(', ')}
          onPress={onOpen}
          testID={`category-open-${id}`}
          style={styles.body}
        >
          <Stack gap="none">
            <View style={styles.line}>
              <AppText variant="strong" numberOfLines={2} style={room}>
                {name}
              </AppText>
              <AppText
                variant="strong"
                align="right"
                testID={`category-amount-${id}`}
                style={styles.amount}
              >
                {amount}
              </AppText>
            </View>
            <View style={styles.line}>
              <AppText
                variant="detail"
                colour="muted"
                testID={`category-details-${id}`}
                style={room}
              >
                {details.join(' · ')}
              </AppText>
              {change && (
                <AppText
                  variant="label"
                  colour={trendOf(change, category.kind).colour}
                  align="right"
                  testID={`category-change-${id}`}
                  style={styles.amount}
                >
                  {changeText}
                </AppText>
              )}
            </View>
          </Stack>
          {budget && <BudgetBar use={budget} testID={`category-limit-${id}`} />}
        </Touchable>
      </Row>
      {hasGaps(gaps) && (
        <View style={styles.gaps}>
          <GapTags gaps={gaps} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { marginHorizontal: -space.sm, borderRadius: radius.control },
  ring: {
    padding: space.sm,
    paddingVertical: space.md,
    paddingRight: space.md,
  },
  body: {
    flex: 1,
    gap: space.sm,
    paddingVertical: space.md,
    paddingRight: space.sm,
  },
  // An amount that leaves the name too little room takes a line of its own.
  line: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },

  amount: { marginLeft: 'auto', maxWidth: '100%' },
  gaps: {
    paddingLeft: space.sm + TOUCH_TARGET + space.md,
    paddingBottom: space.md,
  },
});
