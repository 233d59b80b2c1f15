import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { usePeriodLabel } from '../../components/format/usePeriodLabel';
import { IconBadge } from '../../components/ui/IconBadge';
import { PushedScreen } from '../../components/ui/PushedScreen';
import { breakdownOf, type DrillScope } from '../../ledger/drillDown';
import { findById } from '../../ledger/ledger';
import { type Span, spansOf } from '../../ledger/overTime';
import { ratesUsed } from '../../ledger/rates';
import { useLedger } from '../../state/LedgerProvider';
import { useCurrentMonth } from '../../state/useToday';
import { useParams } from '../common/routes';
import { WhenLoaded } from '../common/WhenLoaded';
import { TotalCard } from './components/TotalCard';
import { ValuedEntryList } from './components/ValuedEntryList';
import { useSpanLabels } from './hooks/useSpanLabels';
import { readScope } from './scope';

interface Place {
  scope: DrillScope;
  /** The chart's columns or days, and the place of the one that was tapped. Without one, the whole period. */
  spans: Span[];
  index: number;
}

/** The entries behind a column, a day or the donut's "other" slice. */
export function SpendingEntriesScreen(): ReactElement {
  const { t } = useTranslation();
  const params = useParams<'SpendingEntries'>();
  const { categories, settings } = useLedger();
  const { monthStartDay } = settings;
  const currentMonth = useCurrentMonth();
  const labelsOf = useSpanLabels();
  const place = useMemo((): Place => {
    const scope = readScope(params?.scope, currentMonth);
    const { columns, days } = spansOf(scope, monthStartDay);
    const spans = params?.day ? days : columns;
    const from = params?.day ?? params?.column;
    const index = spans.findIndex(span => span.range.from === from);
    return { scope, spans, index };
  }, [params, currentMonth, monthStartDay]);
  const { period, kind, categoryIds = [] } = place.scope;
  const span = place.spans[place.index];
  const whole = usePeriodLabel(period, monthStartDay);
  const only =
    categoryIds.length > 1
      ? t('spending.more', { count: categoryIds.length })
      : findById(categories, categoryIds[0])?.name;
  return (
    <PushedScreen
      title={span ? labelsOf(span).title : whole.label}
      subtitle={only ?? t(`common.totals.${kind}`)}
      scroll={false}
    >
      <WhenLoaded>
        <Entries {...place} />
      </WhenLoaded>
    </PushedScreen>
  );
}

function Entries({ scope, spans, index }: Place): ReactElement {
  const ledger = useLedger();
  const breakdown = useMemo(
    () => breakdownOf(ledger, scope, spans, index),
    [ledger, scope, spans, index],
  );
  const rates = ratesUsed(
    new Set(breakdown.sums.map(part => part.currency)),
    ledger.settings.baseCurrency,
    ledger.exchangeRates,
  );
  return (
    <ValuedEntryList breakdown={breakdown} kind={scope.kind} rates={rates}>
      {() => (
        <TotalCard
          breakdown={breakdown}
          scope={scope}
          badge={
            <IconBadge icon="calendar-outline" colour={scope.kind} size={52} />
          }
        />
      )}
    </ValuedEntryList>
  );
}
