import { type ReactElement, useDeferredValue, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../components/format/useFormats';
import { AppText } from '../../components/ui/AppText';
import { Card } from '../../components/ui/Card';
import { EmptyState } from '../../components/ui/EmptyState';
import { FigureTile } from '../../components/ui/FigureTile';
import { Row } from '../../components/ui/Row';
import { type Period, rangeOf } from '../../ledger/periods';
import { routeTotals } from '../../ledger/routeTotals';
import { type Gaps, hasGaps } from '../../ledger/valuation';
import { useLedger, useSettings } from '../../state/LedgerProvider';
import { GapTags } from '../common/GapTags';
import { NEW, useAppNavigation } from '../common/routes';
import { WhenLoaded } from '../common/WhenLoaded';
import { RouteRow } from './components/RouteRow';

/** As many as fit the screen. The others follow once these are painted. */
const FIRST_ROUTES = 6;

/** A period's transfers, added up by route. */
export function TransferRoutes({ period }: { period: Period }): ReactElement {
  return (
    <WhenLoaded range={rangeOf(period, useSettings().monthStartDay)}>
      <Routes period={period} />
    </WhenLoaded>
  );
}

function badgeOf(gaps: Gaps): ReactElement | null {
  return hasGaps(gaps) ? <GapTags gaps={gaps} /> : null;
}

function Routes({ period }: { period: Period }): ReactElement {
  const listed = useDeferredValue(Infinity, FIRST_ROUTES);
  const { t } = useTranslation();
  const formats = useFormats();
  const navigation = useAppNavigation();
  const ledger = useLedger();
  const { baseCurrency, monthStartDay } = ledger.settings;
  const { routes, count, movedMinor, feeMinor, gaps } = useMemo(
    () => routeTotals(ledger, rangeOf(period, monthStartDay)),
    [ledger, period, monthStartDay],
  );
  if (routes.length === 0) {
    return (
      <>
        <GapTags gaps={gaps.moved} />
        <EmptyState
          icon="swap-horizontal-outline"
          title={t('transfers.none')}
          message={t('transfers.noneHint')}
          action={{
            label: t('transfers.add'),
            onPress: () => navigation.navigate('Transfer', { id: NEW }),
          }}
        />
      </>
    );
  }
  return (
    <>
      <Row wrap>
        <FigureTile
          label={t('transfers.moved')}
          value={formats.money(movedMinor, baseCurrency)}
          icon="swap-horizontal-outline"
          colour="transfer"
          badge={badgeOf(gaps.moved)}
          testID="transfers-moved"
        />
        <FigureTile
          label={t('transfers.fees')}
          value={formats.money(feeMinor, baseCurrency)}
          icon="receipt-outline"
          colour="expense"
          badge={badgeOf(gaps.fees)}
          testID="transfers-fees"
        />
      </Row>
      <Card
        list
        title={t('transfers.byRoute')}
        subtitle={t('transfers.count', { count })}
        action={{
          label: t('common.seeAll'),
          onPress: () =>
            navigation.navigate('Tabs', {
              screen: 'Transactions',
              params: { scope: { period, types: ['transfer'] } },
            }),
          testID: 'transfers-all',
        }}
      >
        {routes.slice(0, listed).map(route => {
          const { fromAccountId, toAccountId } = route;
          return (
            <RouteRow
              key={`${fromAccountId} ${toAccountId}`}
              route={route}
              ofMinor={movedMinor}
              onPress={() =>
                navigation.navigate('TransferRoute', {
                  fromAccountId,
                  toAccountId,
                  scope: { period },
                })
              }
            />
          );
        })}
      </Card>
      <AppText variant="detail" colour="muted" align="center">
        {t('transfers.notSpending')}
      </AppText>
    </>
  );
}
