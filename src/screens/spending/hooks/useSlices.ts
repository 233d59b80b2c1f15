import { useTranslation } from 'react-i18next';
import type { DonutSlice } from '../../../components/charts/DonutChart';
import { splitSlivers } from '../../../formats/chartGeometry';
import {
  joinPortions,
  type CategoryPortion,
  type Portion,
} from '../../../ledger/overview';

/** The id of the slice that several categories share. */
export const OTHER = 'other-categories';

/** One category, or several as one. */
export interface Slice extends DonutSlice, Portion {
  categoryIds: string[];
}

export function sliceOf({ category, ...row }: CategoryPortion): Slice {
  return {
    ...row,
    id: category.id,
    label: category.name,
    colour: category.colour,
    value: row.amountMinor,
    categoryIds: [category.id],
  };
}

/** The categories that have money, largest first, with the slivers joined. */
export function useSlices(
  rows: readonly CategoryPortion[],
  limits?: Parameters<typeof splitSlivers>[2],
): Slice[] {
  const { t } = useTranslation();
  const { shown, slivers } = splitSlivers(rows, row => row.amountMinor, limits);
  if (slivers.length === 0) {
    return shown.map(sliceOf);
  }
  const rest = joinPortions(slivers);
  return [
    ...shown.map(sliceOf),
    {
      ...rest,
      id: OTHER,
      label: t('spending.more', { count: slivers.length }),
      colour: 'outline',
      value: rest.amountMinor,
      categoryIds: slivers.map(row => row.category.id),
    },
  ];
}

/** What a selection stands for: its slice, or a category that has none to itself. */
export function findSelected(
  slices: readonly Slice[],
  rows: readonly CategoryPortion[],
  id: string | null | undefined,
): Slice | undefined {
  const row = rows.find(({ category }) => category.id === id);
  return row ? sliceOf(row) : slices.find(slice => slice.id === id);
}
