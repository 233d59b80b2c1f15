import type { DayRange } from './calendar';
import { isTransfer, type MonthEntries, sliceByDate } from './entries';
import {
  absentMonthsIn,
  currencyOf,
  feeOf,
  type Ledger,
  monthsIn,
} from './ledger';
import { memoise, remember } from './memo';
import { sum } from './money';
import type { Transfer } from './schema';
import {
  type CategoryPart,
  type Gaps,
  inBase,
  mergeGaps,
  valueParts,
} from './valuation';

export type RouteEnds = Pick<Transfer, 'fromAccountId' | 'toAccountId'>;

interface RouteSums extends RouteEnds {
  count: number;
  /** In the source's currency, as are the fees. */
  sentMinor: number;
  feeMinor: number;
  /** In the destination's currency. */
  receivedMinor: number;
}

export interface RouteTotal extends RouteSums {
  /** What was moved, in the base currency; null if the rate is missing. */
  baseMinor: number | null;
}

export interface RouteTotals {
  /** Largest first, then those that lack a rate. */
  routes: RouteTotal[];
  count: number;
  /** Both in the base currency. */
  movedMinor: number;
  feeMinor: number;
  gaps: Record<'moved' | 'fees', Gaps>;
}

const transfersOfMonth = memoise((entries: MonthEntries) =>
  entries.filter(isTransfer),
);

/** Oldest first. */
function transfersIn(ledger: Ledger, range: DayRange): Transfer[] {
  return monthsIn(ledger, range).flatMap(([, entries]) =>
    sliceByDate(transfersOfMonth(entries), range).filter(isTransfer),
  );
}

export function isOnRoute(ends: RouteEnds, route: RouteEnds): boolean {
  return (
    ends.fromAccountId === route.fromAccountId &&
    ends.toAccountId === route.toAccountId
  );
}

/** One route's transfers, newest first. */
export function transfersOnRoute(
  ledger: Ledger,
  route: RouteEnds,
  range: DayRange,
): Transfer[] {
  return transfersIn(ledger, range)
    .filter(transfer => isOnRoute(transfer, route))
    .reverse();
}

// An amount that arrived in the base currency is exact and needs no rate.
function valueRoute(ledger: Ledger, route: RouteSums): RouteTotal {
  const { fromAccountId, toAccountId, sentMinor, receivedMinor } = route;
  const baseMinor =
    currencyOf(ledger, toAccountId) === ledger.settings.baseCurrency
      ? receivedMinor
      : inBase(ledger, sentMinor, currencyOf(ledger, fromAccountId));
  return { ...route, baseMinor };
}

/** Transfers added up by where they went from and to. */
export function routeTotals(ledger: Ledger, range: DayRange): RouteTotals {
  const bySource = new Map<string, Map<string, RouteSums>>();
  const fees: CategoryPart[] = [];
  for (const transfer of transfersIn(ledger, range)) {
    const { fromAccountId, toAccountId } = transfer;
    const route = remember(
      remember(bySource, fromAccountId, () => new Map<string, RouteSums>()),
      toAccountId,
      () => ({
        fromAccountId,
        toAccountId,
        count: 0,
        sentMinor: 0,
        feeMinor: 0,
        receivedMinor: 0,
      }),
    );
    route.count += 1;
    route.sentMinor += transfer.amountMinor;
    route.receivedMinor += transfer.toAmountMinor;
    const fee = feeOf(ledger, transfer);
    if (fee) {
      route.feeMinor += fee.amountMinor;
      fees.push({
        categoryId: fee.categoryId,
        currency: currencyOf(ledger, fromAccountId),
        minor: fee.amountMinor,
      });
    }
  }
  const routes = [...bySource.values()]
    .flatMap(byDestination => [...byDestination.values()])
    .map(route => valueRoute(ledger, route))
    .sort((a, b) => (b.baseMinor ?? -1) - (a.baseMinor ?? -1));
  const valuedFees = valueParts(ledger, fees);
  const unreadableMonths = absentMonthsIn(ledger, 'unreadable', range);
  const gapsOf = (missingRates: string[]): Gaps =>
    mergeGaps([{ missingRates, unreadableMonths }]);
  return {
    routes,
    count: sum(routes.map(route => route.count)),
    movedMinor: sum(routes.map(route => route.baseMinor ?? 0)),
    feeMinor: sum(valuedFees.map(fee => fee.baseMinor ?? 0)),
    gaps: {
      moved: gapsOf(
        routes
          .filter(route => route.baseMinor === null)
          .map(route => currencyOf(ledger, route.fromAccountId)),
      ),
      fees: gapsOf(
        valuedFees
          .filter(fee => fee.baseMinor === null)
          .map(fee => fee.currency),
      ),
    },
  };
}
