import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { OptionSheet } from '../../../components/forms/OptionSheet';
import { AppText } from '../../../components/ui/AppText';
import { Button } from '../../../components/ui/Button';
import { IconButton } from '../../../components/ui/IconButton';
import { Row } from '../../../components/ui/Row';
import { Stack } from '../../../components/ui/Stack';
import type { DayRange } from '../../../ledger/calendar';
import {
  moveToCategory,
  totalOfEntries,
  type ValuedEntry,
} from '../../../ledger/drillDown';
import { getById } from '../../../ledger/ledger';
import type { Category, CategoryKind } from '../../../ledger/schema';
import { useLedgerPart } from '../../../state/LedgerProvider';
import { currentInstant } from '../../../state/stamps';
import { colours, space } from '../../../theme';
import { CategorySheet } from '../../common/CategorySheet';
import { useCategoryOptions } from '../../common/options';
import { useQuickSave } from '../../common/useQuickSave';
import { useBaseMoney } from '../hooks/useBaseMoney';

interface MoveBarProps {
  items: readonly ValuedEntry[];
  picked: ReadonlySet<string>;
  /** Null ends the choosing. */
  onPick: (ids: ReadonlySet<string> | null) => void;
  range: DayRange;
  kind: CategoryKind;
}

/** Stands under the list while entries are being chosen. */
export function MoveBar({
  items,
  picked,
  onPick,
  range,
  kind,
}: MoveBarProps): ReactElement {
  const { t } = useTranslation();
  const money = useBaseMoney();
  const { save } = useQuickSave();
  const categories = useLedgerPart(ledger => ledger.categories);
  const [sheet, setSheet] = useState<'choose' | 'create' | null>(null);
  // An entry that was chosen may since have been deleted, or left the view.
  const chosen = items.filter(({ entry }) => picked.has(entry.id));
  const hasAll = chosen.length === items.length;
  const movingTo = (id: string): string[] =>
    chosen.flatMap(({ entry }) => (entry.categoryId === id ? [] : entry.id));
  const options = useCategoryOptions(
    category =>
      category.kind === kind &&
      !category.archived &&
      chosen.some(({ entry }) => entry.categoryId !== category.id),
  );

  function move({ id, name }: Category): void {
    const ids = new Set(movingTo(id));
    void save(
      ledger => moveToCategory(ledger, { range, ids }, id, currentInstant()),
      t('spending.entries.moved', { count: ids.size, name }),
      () => onPick(null),
    );
  }

  return (
    <Stack gap="xs" style={styles.bar}>
      <Row gap="sm">
        <AppText variant="strong" aria-live="polite" style={styles.count}>
          {t('spending.entries.selected', {
            count: chosen.length,
            amount: money(totalOfEntries(chosen)),
          })}
        </AppText>
        <IconButton
          icon="close"
          colour="muted"
          label={t('common.cancel')}
          onPress={() => onPick(null)}
          testID="entries-cancel"
        />
      </Row>
      <Row wrap gap="sm">
        <Button
          grow
          variant="secondary"
          label={t(
            hasAll
              ? 'spending.entries.selectNone'
              : 'spending.entries.selectAll',
          )}
          onPress={() =>
            onPick(new Set(hasAll ? [] : items.map(({ entry }) => entry.id)))
          }
          testID="entries-all"
        />
        <Button
          grow
          label={t('spending.entries.move')}
          disabled={chosen.length === 0}
          onPress={() => setSheet('choose')}
          testID="entries-move"
        />
      </Row>
      <OptionSheet
        visible={sheet === 'choose'}
        title={t('spending.entries.moveTo')}
        options={options}
        onChange={id => move(getById(categories, id))}
        onClose={() => setSheet(null)}
        create={{
          label: t('pickers.newCategory'),
          onPress: () => setSheet('create'),
        }}
      />
      {sheet === 'create' && (
        <CategorySheet
          kind={kind}
          onSaved={move}
          onClose={() => setSheet(null)}
        />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  bar: {
    marginTop: -space.md,
    marginHorizontal: -space.lg,
    paddingTop: space.xs,
    paddingHorizontal: space.lg,
    paddingBottom: space.md,
    borderTopWidth: 1,
    borderTopColor: colours.border,
  },
  count: { flex: 1, paddingLeft: space.xs },
});
