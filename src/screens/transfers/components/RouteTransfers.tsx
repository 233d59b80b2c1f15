import { type ReactElement, useDeferredValue, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../../components/format/useFormats';
import { EmptyState } from '../../../components/ui/EmptyState';
import { SectionTitle } from '../../../components/ui/SectionTitle';
import { Stack } from '../../../components/ui/Stack';
import type { DayRange } from '../../../ledger/calendar';
import { currencyOf, feeOf } from '../../../ledger/ledger';
import {
  isOnRoute,
  type RouteEnds,
  routeTotals,
  transfersOnRoute,
} from '../../../ledger/routeTotals';
import type { Transfer } from '../../../ledger/schema';
import { useLedger } from '../../../state/LedgerProvider';
import { EntryList } from '../../common/EntryList';
import { joinDetails } from '../../common/rowTexts';
import { UnreadableTag } from '../../common/UnreadableTag';
import { usePaging } from '../../common/usePaging';
import { RouteCard } from './RouteCard';
import { RouteRow } from './RouteRow';

interface RouteTransfersProps {
  ends: RouteEnds;
  range: DayRange;
  periodPicker: ReactElement;
  onOpenRoute: (ends: RouteEnds) => void;
}

/** One route's sums over its transfers, with a way to those that went back. */
export function RouteTransfers({
  ends,
  range,
  periodPicker,
  onOpenRoute,
}: RouteTransfersProps): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const ledger = useLedger();
  const { limit, showMore } = usePaging(range);
  const { routes } = useMemo(() => routeTotals(ledger, range), [ledger, range]);
  // A screen of rows takes as long to draw as all above it, so the sums are painted first.
  const rowLimit = useDeferredValue(limit, 0);
  const items = useMemo(
    () =>
      transfersOnRoute(ledger, ends, range)
        .slice(0, rowLimit)
        .map(entry => ({ entry })),
    [ledger, ends, range, rowLimit],
  );
  const backEnds = {
    fromAccountId: ends.toAccountId,
    toAccountId: ends.fromAccountId,
  };
  const there = routes.find(route => isOnRoute(route, ends));
  const back = routes.find(route => isOnRoute(route, backEnds));

  function describeFee(transfer: Transfer): string | undefined {
    const fee = feeOf(ledger, transfer);
    const currency = currencyOf(ledger, transfer.fromAccountId);
    return (
      fee &&
      t('transfers.fee', { amount: formats.money(fee.amountMinor, currency) })
    );
  }

  return (
    <EntryList
      items={items}
      byDay={false}
      onNearEnd={showMore}
      rowProps={({ entry }) => ({
        title: formats.day(entry.date),
        subtitle: joinDetails(entry.note, describeFee(entry)),
      })}
      header={
        <Stack>
          {periodPicker}
          {there && <RouteCard route={there} />}
          <UnreadableTag range={range} />
          {back && (
            <>
              <SectionTitle title={t('transfers.otherWay')} />
              <RouteRow
                card
                route={back}
                onPress={() => onOpenRoute(backEnds)}
              />
            </>
          )}
          {there && <SectionTitle title={t('transfers.title')} />}
        </Stack>
      }
      empty={
        there ? undefined : (
          <EmptyState
            icon="swap-horizontal-outline"
            title={t('transfers.none')}
            message={t('transfers.noneOnRoute')}
          />
        )
      }
    />
  );
}
