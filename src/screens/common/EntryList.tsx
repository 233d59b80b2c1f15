import { FlashList, type FlashListRef } from '@shopify/flash-list';
import {
  type ReactElement,
  type Ref,
  useImperativeHandle,
  useLayoutEffect,
  useMemo,
  useRef,
} from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useFormats } from '../../components/format/useFormats';
import { SectionTitle } from '../../components/ui/SectionTitle';
import { SwipeToDelete } from '../../components/ui/SwipeToDelete';
import { addToDay, type Day } from '../../ledger/calendar';
import type { Entry } from '../../ledger/entries';
import { useToday } from '../../state/useToday';
import { space } from '../../theme';
import { EntryRow, type EntryRowProps } from './EntryRow';
import { useDeleteEntry } from './useDeleteEntry';

export interface EntryListHandle {
  scrollTo(offset: number, animated: boolean): void;
}

interface EntryListProps<Item extends { entry: Entry }> {
  /** In the order to show. */
  items: readonly Item[];
  /** What the items answer. The list returns to its top when this changes. */
  query?: unknown;
  /** Without day headings, each row shows its date. */
  byDay?: boolean;
  /** What a row shows beyond the usual. */
  rowProps?: (item: Item) => Partial<EntryRowProps>;
  dayDetail?: (day: Day) => string | undefined;
  /** `showMore` of `usePaging`. */
  onNearEnd?: (shown: number) => void;
  header?: ReactElement;
  footer?: ReactElement;
  empty?: ReactElement;
  ref?: Ref<EntryListHandle>;
}

/** FlashList's own on a phone. In a browser it would draw twice as far beyond the screen. */
const DRAW_DISTANCE = 250;

/** Entries that open on a tap and delete on a swipe. It scrolls itself, header included. */
export function EntryList<Item extends { entry: Entry }>({
  items,
  query,
  byDay = true,
  rowProps,
  dayDetail,
  onNearEnd,
  header,
  footer,
  empty,
  ref,
}: EntryListProps<Item>): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const today = useToday();
  const deleteEntry = useDeleteEntry();
  const list = useRef<FlashListRef<Item | Day>>(null);
  useLayoutEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query]);
  useImperativeHandle(ref, () => ({
    scrollTo: (offset, animated) =>
      list.current?.scrollToOffset({ offset, animated }),
  }));
  const rows = useMemo(
    () =>
      items.flatMap((item, index): (Item | Day)[] =>
        byDay && item.entry.date !== items[index - 1]?.entry.date
          ? [item.entry.date, item]
          : [item],
      ),
    [items, byDay],
  );
  const dayNames = {
    [today]: t('common.today'),
    [addToDay(today, -1)]: t('common.yesterday'),
  };

  function renderRow({ item }: { item: Item | Day }): ReactElement {
    return (
      <View style={styles.row}>
        {typeof item === 'string' ? (
          <SectionTitle
            title={dayNames[item] ?? formats.dayLong(item)}
            detail={dayDetail?.(item)}
          />
        ) : (
          <SwipeToDelete
            id={item.entry.id}
            onDelete={() => deleteEntry(item.entry)}
          >
            {deleteAction => (
              <EntryRow
                card
                entry={item.entry}
                showDate={!byDay}
                {...deleteAction}
                {...rowProps?.(item)}
              />
            )}
          </SwipeToDelete>
        )}
      </View>
    );
  }

  return (
    <FlashList
      ref={list}
      data={rows}
      renderItem={renderRow}
      keyExtractor={item =>
        typeof item === 'string' ? `day ${item}` : item.entry.id
      }
      getItemType={item => typeof item}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={header && styles.row}
      ListFooterComponent={footer}
      ListEmptyComponent={empty}
      onEndReached={() => onNearEnd?.(items.length)}
      onEndReachedThreshold={2}
      drawDistance={DRAW_DISTANCE}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      // In a browser, keyboardDismissMode would also end typing when a search returns the list to its top.
      onScrollBeginDrag={Keyboard.dismiss}
      showsVerticalScrollIndicator={false}
      contentContainerStyle={styles.content}
      testID="entry-list"
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: space.huge },
  row: { paddingBottom: space.sm },
});
