import {
  type ReactElement,
  type ReactNode,
  useMemo,
  useRef,
  useState,
} from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormats } from '../../../components/format/useFormats';
import { AppText } from '../../../components/ui/AppText';
import { Chip } from '../../../components/ui/Chip';
import { ChipRow } from '../../../components/ui/ChipRow';
import { EmptyState } from '../../../components/ui/EmptyState';
import { Icon } from '../../../components/ui/Icon';
import { Row } from '../../../components/ui/Row';
import { Stack } from '../../../components/ui/Stack';
import {
  type Breakdown,
  entriesBehind,
  ENTRY_ORDERS,
  type EntryOrder,
  totalsByDay,
  type ValuedEntry,
} from '../../../ledger/drillDown';
import type { CategoryKind, ExchangeRate } from '../../../ledger/schema';
import { useLedger } from '../../../state/LedgerProvider';
import { space } from '../../../theme';
import { EntryList, type EntryListHandle } from '../../common/EntryList';
import type { EntryRowProps } from '../../common/EntryRow';
import { useBaseMoney } from '../hooks/useBaseMoney';
import { MoveBar } from './MoveBar';
import { RatesCard } from './RatesCard';
import { SortChip } from './SortChip';

interface ValuedEntryListProps {
  breakdown: Breakdown;
  kind: CategoryKind;
  rates: readonly ExchangeRate[];
  /** The cards above the entries. They scroll with them, and get the way to scroll past. */
  children: (showEntries: () => void) => ReactNode;
}

/** The entries behind a figure, valued so that they add up to it. Several can be chosen and moved. */
export function ValuedEntryList({
  breakdown,
  kind,
  rates,
  children,
}: ValuedEntryListProps): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const money = useBaseMoney();
  const ledger = useLedger();
  const [order, setOrder] = useState<EntryOrder>('date');
  const [picked, setPicked] = useState<ReadonlySet<string> | null>(null);
  const list = useRef<EntryListHandle>(null);
  const [cardsHeight, setCardsHeight] = useState(0);
  const items = useMemo(
    () => entriesBehind(ledger, breakdown, order),
    [ledger, breakdown, order],
  );
  const dayTotals = useMemo(() => totalsByDay(items), [items]);

  // The new order is read from its start, which lies below the cards.
  function sortBy(next: EntryOrder): void {
    setOrder(next);
    list.current?.scrollTo(cardsHeight, false);
  }

  function toggle(id: string): void {
    const next = new Set(picked);
    if (!next.delete(id)) {
      next.add(id);
    }
    setPicked(next);
  }

  function rowProps(item: ValuedEntry): Partial<EntryRowProps> {
    const { entry, currency, baseMinor } = item;
    const own = formats.money(entry.amountMinor, currency);
    const isForeign = currency !== ledger.settings.baseCurrency;
    const row = {
      ...(baseMinor === null
        ? { value: own, valueDetail: t('common.rateMissing') }
        : { value: money(baseMinor), valueDetail: isForeign ? own : '' }),
      valueColour: baseMinor === null ? 'warning' : 'text',
      valueTestID: `valued-${entry.id}`,
      onLongPress: () => toggle(entry.id),
    };
    if (!picked) {
      return row;
    }
    const checked = picked.has(entry.id);
    return {
      ...row,
      role: 'checkbox',
      'aria-checked': checked,
      onPress: () => toggle(entry.id),
      trailing: (
        <Icon
          name={checked ? 'checkbox' : 'square-outline'}
          colour={checked ? 'accent' : 'outline'}
          size={22}
        />
      ),
    };
  }

  return (
    <>
      <EntryList
        ref={list}
        items={items}
        byDay={order === 'date'}
        rowProps={rowProps}
        dayDetail={day => money(dayTotals.get(day) ?? 0)}
        header={
          <Stack>
            <Stack
              onLayout={({ nativeEvent }) =>
                setCardsHeight(nativeEvent.layout.height)
              }
            >
              {children(() => list.current?.scrollTo(cardsHeight, true))}
            </Stack>
            {items.length > 0 && (
              <Row gap="sm" wrap style={styles.heading}>
                <AppText variant="subtitle" role="heading" style={styles.title}>
                  {t('spending.entries.title')}
                </AppText>
                <ChipRow>
                  <SortChip
                    orders={ENTRY_ORDERS}
                    value={order}
                    onChange={sortBy}
                  />
                  <Chip
                    label={t('spending.entries.select')}
                    icon="checkbox-outline"
                    selected={picked !== null}
                    onPress={() => setPicked(picked ? null : new Set())}
                    testID="entries-select"
                  />
                </ChipRow>
              </Row>
            )}
          </Stack>
        }
        footer={<RatesCard rates={rates} />}
        empty={
          <EmptyState
            icon="receipt-outline"
            title={t('spending.entries.none')}
            message={t('spending.entries.noneHint')}
          />
        }
      />
      {picked && (
        <MoveBar
          items={items}
          picked={picked}
          onPick={setPicked}
          range={breakdown.range}
          kind={kind}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  heading: { paddingLeft: space.xs },
  title: { flexGrow: 1 },
});
