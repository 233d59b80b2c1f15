import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/ui/AppText';
import { Card } from '../../../components/ui/Card';
import { IconBadge } from '../../../components/ui/IconBadge';
import { IconButton } from '../../../components/ui/IconButton';
import { ListRow } from '../../../components/ui/ListRow';
import type { OverviewScope } from '../../../ledger/comparison';
import { findById } from '../../../ledger/ledger';
import type { Overview } from '../../../ledger/overview';
import { useLedgerPart } from '../../../state/LedgerProvider';
import { colours, space } from '../../../theme';
import { useAppNavigation } from '../../common/routes';
import type { Slice } from '../hooks/useSlices';
import { toViewScope } from '../scope';
import { CategoryDonut } from './CategoryDonut';
import { ChangeSummary } from './ChangeSummary';

interface DonutCardProps {
  overview: Overview;
  scope: OverviewScope;
  offersExport: boolean;
  selected: Slice | undefined;
  onSelect: (id: string | null) => void;
  onOpen: (slice: Slice) => void;
}

/** The donut, over the total's change. A selected slice brings its way in here, as its row may be far below. */
export function DonutCard({
  overview,
  scope,
  offersExport,
  selected,
  onSelect,
  onOpen,
}: DonutCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { differences, rows } = overview;
  return (
    <Card>
      <CategoryDonut
        overview={overview}
        kind={scope.kind}
        selectedId={selected?.id}
        onSelect={onSelect}
        testID="spending-donut"
        totalTestID="spending-total"
      />
      {selected && (
        <View style={[styles.corner, styles.left]}>
          <IconButton
            icon="close"
            colour="muted"
            label={t('spending.showAll')}
            onPress={() => onSelect(null)}
            testID="selection-clear"
          />
        </View>
      )}
      {offersExport && rows.length > 0 && (
        <View style={[styles.corner, styles.right]}>
          <IconButton
            icon="share-outline"
            colour="accent"
            label={t('spending.export')}
            onPress={() =>
              navigation.navigate('Export', {
                scope: toViewScope({
                  ...scope,
                  categoryIds: selected?.categoryIds,
                }),
              })
            }
            testID="spending-export"
          />
        </View>
      )}
      {rows.length > 0 && (
        <View style={styles.foot}>
          {selected ? (
            <SliceLink slice={selected} onPress={() => onOpen(selected)} />
          ) : differences.total ? (
            <ChangeSummary
              change={differences.total}
              scope={scope}
              comparison={differences}
            />
          ) : (
            <AppText variant="detail" colour="muted" align="center">
              {t('spending.selectHint')}
            </AppText>
          )}
        </View>
      )}
    </Card>
  );
}

function SliceLink({
  slice,
  onPress,
}: {
  slice: Slice;
  onPress: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const category = useLedgerPart(ledger =>
    findById(ledger.categories, slice.id),
  );
  return (
    <ListRow
      title={slice.label}
      subtitle={t('common.entries', { count: slice.count })}
      leading={
        <IconBadge
          icon={category?.icon ?? 'ellipsis-horizontal'}
          colour={category?.colour ?? 'muted'}
        />
      }
      chevron
      label={t('spending.open', { name: slice.label })}
      onPress={onPress}
      testID="selection-open"
    />
  );
}

const styles = StyleSheet.create({
  corner: { position: 'absolute', top: space.xs },
  left: { left: space.xs },
  right: { right: space.xs },
  // One height whatever it shows, so that a selection does not move the list under the thumb.
  foot: {
    minHeight: 76,
    justifyContent: 'center',
    marginBottom: -space.md,
    borderTopWidth: 1,
    borderTopColor: colours.raised,
  },
});
