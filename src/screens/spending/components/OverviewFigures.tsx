import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/ui/EmptyState';
import type { OverviewScope } from '../../../ledger/comparison';
import { breakdownOf } from '../../../ledger/drillDown';
import { overviewOf } from '../../../ledger/overview';
import { useLedger } from '../../../state/LedgerProvider';
import { useToday } from '../../../state/useToday';
import { Deferred } from '../../common/Deferred';
import { NEW, useAppNavigation } from '../../common/routes';
import { findSelected, OTHER, type Slice, useSlices } from '../hooks/useSlices';
import { toViewScope } from '../scope';
import { CategoryList } from './CategoryList';
import { ChangesCard } from './ChangesCard';
import { DonutCard } from './DonutCard';
import { LeftOutNotices } from './LeftOutNotices';
import { OverTime } from './OverTime';
import { RatesCard } from './RatesCard';

/** The overview's cards. They share one selection, which lasts from period to period. */
export function OverviewFigures({
  scope,
  offersExport,
}: {
  scope: OverviewScope;
  offersExport: boolean;
}): ReactElement {
  const ledger = useLedger();
  const navigation = useAppNavigation();
  const [selectedId, select] = useState<string | null>(null);
  const overview = overviewOf(ledger, scope, useToday());
  const { rows } = overview;
  const slices = useSlices(rows);
  const selected = findSelected(slices, rows, selectedId);

  function open({ id, categoryIds }: Slice): void {
    if (id === OTHER) {
      const joined = toViewScope({ ...scope, categoryIds });
      navigation.navigate('SpendingEntries', { scope: joined });
    } else {
      navigation.navigate('Category', { id, scope: toViewScope(scope) });
    }
  }

  const selection = { selected, onSelect: select, onOpen: open };
  return (
    <>
      <DonutCard {...{ overview, scope, offersExport }} {...selection} />
      <LeftOutNotices breakdown={breakdownOf(ledger, scope)} />
      {rows.length === 0 ? (
        <NothingYet scope={scope} />
      ) : (
        <CategoryList rows={rows} {...selection} />
      )}
      <Deferred>
        {slices.length > 0 && (
          <OverTime
            scope={scope}
            slices={slices}
            selected={selected}
            onShowAll={() => select(null)}
          />
        )}
        <ChangesCard differences={overview.differences} scope={scope} />
        <RatesCard rates={overview.rates} />
      </Deferred>
    </>
  );
}

function NothingYet({
  scope: { kind, accountIds = [] },
}: {
  scope: OverviewScope;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <EmptyState
      icon="pie-chart-outline"
      title={t(`spending.empty.${kind}`)}
      message={t(
        accountIds.length > 0
          ? 'spending.empty.filtered'
          : 'spending.empty.message',
      )}
      action={{
        label: t(`spending.empty.add.${kind}`),
        onPress: () => navigation.navigate('Transaction', { id: NEW, kind }),
      }}
      testID="spending-empty"
    />
  );
}
