import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { OptionSheet } from '../../../components/forms/OptionSheet';
import { Chip } from '../../../components/ui/Chip';
import type { EntryOrder } from '../../../ledger/drillDown';
import type { RowOrder } from '../../../ledger/overview';

interface SortChipProps<Order> {
  orders: readonly Order[];
  value: Order;
  onChange: (order: Order) => void;
}

export function SortChip<Order extends RowOrder | EntryOrder>({
  orders,
  value,
  onChange,
}: SortChipProps<Order>): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const nameOf = (order: RowOrder | EntryOrder): string =>
    t(`spending.sort.${order}`);
  return (
    <>
      <Chip
        label={nameOf(value)}
        icon="swap-vertical-outline"
        onPress={() => setOpen(true)}
        testID="sort"
      />
      <OptionSheet
        visible={open}
        title={t('spending.sort.title')}
        options={orders.map(id => ({ id, label: nameOf(id) }))}
        value={value}
        onChange={onChange}
        onClose={() => setOpen(false)}
      />
    </>
  );
}
