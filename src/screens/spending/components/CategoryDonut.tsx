import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DonutChart } from '../../../components/charts/DonutChart';
import { useFormats } from '../../../components/format/useFormats';
import { AppText } from '../../../components/ui/AppText';
import { FitText } from '../../../components/ui/FitText';
import { CONFINED_TEXT_SCALE } from '../../../components/ui/useTextScale';
import type { Overview } from '../../../ledger/overview';
import type { CategoryKind } from '../../../ledger/schema';
import { useSettings } from '../../../state/LedgerProvider';
import { useBaseMoney } from '../hooks/useBaseMoney';
import { findSelected, useSlices } from '../hooks/useSlices';

interface CategoryDonutProps {
  overview: Overview;
  kind: CategoryKind;
  /** A category's id, or `OTHER`. A sliver lights the slice that holds it. */
  selectedId?: string | null;
  onSelect?: (id: string | null) => void;
  testID: string;
  totalTestID?: string;
}

/** A ring of categories around their total, or around the figure of the selected one. */
export function CategoryDonut({
  overview: { rows, totalMinor, count },
  kind,
  selectedId,
  totalTestID,
  ...chart
}: CategoryDonutProps): ReactElement {
  const { t } = useTranslation();
  const { percent } = useFormats();
  const money = useBaseMoney();
  const { baseCurrency } = useSettings();
  const slices = useSlices(rows);
  const selected = findSelected(slices, rows, selectedId);
  const lit = slices.find(
    ({ id, categoryIds }) =>
      selected && (id === selected.id || categoryIds.includes(selected.id)),
  );
  return (
    <DonutChart
      {...chart}
      label={t(`spending.byCategory.${kind}`)}
      slices={slices}
      currency={baseCurrency}
      selectedId={lit?.id}
    >
      <AppText
        variant="label"
        colour="muted"
        align="center"
        numberOfLines={2}
        maxFontSizeMultiplier={CONFINED_TEXT_SCALE}
      >
        {selected?.label ?? t(`spending.total.${kind}`)}
      </AppText>
      <FitText
        variant="title"
        align="center"
        testID={selected ? `${chart.testID}-selected` : totalTestID}
      >
        {money(selected?.amountMinor ?? totalMinor)}
      </FitText>
      <AppText
        variant="caption"
        maxFontSizeMultiplier={CONFINED_TEXT_SCALE}
        colour="muted"
        align="center"
      >
        {selected
          ? t('spending.shareOfTotal', {
              share: percent(selected.share),
              total: money(totalMinor),
            })
          : t('common.entries', { count })}
      </AppText>
    </DonutChart>
  );
}
