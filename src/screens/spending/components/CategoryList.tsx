import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../../components/ui/Card';
import { TitleRow } from '../../../components/ui/TitleRow';
import {
  type OverviewRow,
  ROW_ORDERS,
  type RowOrder,
  sortRows,
} from '../../../ledger/overview';
import { space } from '../../../theme';
import { type Slice, sliceOf } from '../hooks/useSlices';
import { CategoryRow } from './CategoryRow';
import { SortChip } from './SortChip';

interface CategoryListProps {
  rows: readonly OverviewRow[];
  selected: Slice | undefined;
  onSelect: (id: string | null) => void;
  onOpen: (slice: Slice) => void;
}

export function CategoryList({
  rows,
  selected,
  onSelect,
  onOpen,
}: CategoryListProps): ReactElement {
  const { t } = useTranslation();
  const [chosen, setChosen] = useState<RowOrder>('amount');
  const orders = ROW_ORDERS.filter(
    order => order !== 'budget' || rows.some(row => row.budget),
  );
  const order = orders.includes(chosen) ? chosen : 'amount';
  return (
    <Card list style={styles.card}>
      <TitleRow title={t('spending.categories')} style={styles.heading}>
        {rows.length > 1 && (
          <SortChip orders={orders} value={order} onChange={setChosen} />
        )}
      </TitleRow>
      {sortRows(rows, order).map(row => {
        const { id } = row.category;
        return (
          <CategoryRow
            key={id}
            row={row}
            selected={selected?.categoryIds.includes(id) ?? false}
            onToggle={() => onSelect(selected?.id === id ? null : id)}
            onOpen={() => onOpen(sliceOf(row))}
          />
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: space.sm },
  heading: { minHeight: space.huge },
});
