import { type ReactElement, useMemo } from 'react';
import { Chip } from '../../../components/ui/Chip';
import { ChipRow } from '../../../components/ui/ChipRow';
import { recentRoutes, type UsedRoute } from '../../../ledger/transferRoute';
import { routeTitle } from '../../common/rowTexts';
import type { TransferPartProps } from './transferPartProps';

const SHOWN = 5;

/** One tap chooses both accounts. With a single pair there is nothing to choose. */
export function RecentRoutes({
  ledger,
  reading,
  onChange,
}: TransferPartProps): ReactElement | null {
  const routes = useMemo(
    () =>
      recentRoutes(ledger)
        .filter(route => route.byHand)
        .slice(0, SHOWN),
    [ledger],
  );
  if (routes.length < 2) {
    return null;
  }

  function choose({ from, to }: UsedRoute): void {
    const keepsCurrencies =
      from.currency === reading.currency && to.currency === reading.toCurrency;
    onChange({
      fromId: from.id,
      toId: to.id,
      ...(!keepsCurrencies && { received: null, keepRate: false }),
    });
  }

  return (
    <ChipRow scroll>
      {routes.map(route => {
        const { from, to } = route;
        return (
          <Chip
            key={`${from.id} ${to.id}`}
            label={routeTitle(from, to)}
            selected={from === reading.from && to === reading.to}
            onPress={() => choose(route)}
            testID={`recent-route-${from.id}-${to.id}`}
          />
        );
      })}
    </ChipRow>
  );
}
