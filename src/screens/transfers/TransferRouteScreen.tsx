import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PeriodPicker } from '../../components/ui/PeriodPicker';
import { PushedScreen } from '../../components/ui/PushedScreen';
import { ALL_TIME } from '../../ledger/calendar';
import { findById } from '../../ledger/ledger';
import { type Period, rangeOf } from '../../ledger/periods';
import { useLedgerPart, useSettings } from '../../state/LedgerProvider';
import { useCurrentMonth, useToday } from '../../state/useToday';
import { AccountGone } from '../accounts/AccountGone';
import { NEW, useAppNavigation, useParams } from '../common/routes';
import { routeTitle } from '../common/rowTexts';
import { WhenLoaded } from '../common/WhenLoaded';
import { RouteTransfers } from './components/RouteTransfers';

export function TransferRouteScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const params = useParams<'TransferRoute'>();
  const { monthStartDay } = useSettings();
  const today = useToday();
  const month = useCurrentMonth();
  const accounts = useLedgerPart(ledger => ledger.accounts);
  const [period, setPeriod] = useState<Period>(
    params.scope?.period ?? { kind: 'month', month },
  );
  const [allTime, setAllTime] = useState(params.scope?.allTime ?? false);
  const range = useMemo(
    () => (allTime ? ALL_TIME : rangeOf(period, monthStartDay)),
    [allTime, period, monthStartDay],
  );
  const from = findById(accounts, params.fromAccountId);
  const to = findById(accounts, params.toAccountId);
  if (!from || !to) {
    return <AccountGone />;
  }

  const add = {
    icon: 'add',
    label: t('transfers.add'),
    onPress: () =>
      navigation.navigate('Transfer', {
        id: NEW,
        accountId: from.id,
        toAccountId: to.id,
      }),
    testID: 'route-add',
  };
  return (
    <PushedScreen
      title={routeTitle(from, to)}
      action={from.archived || to.archived ? undefined : add}
      scroll={false}
    >
      <WhenLoaded>
        <RouteTransfers
          ends={params}
          range={range}
          periodPicker={
            <PeriodPicker
              period={period}
              startDay={monthStartDay}
              today={today}
              onChange={setPeriod}
              allTime={{ value: allTime, onChange: setAllTime }}
            />
          }
          onOpenRoute={ends => navigation.setParams(ends)}
        />
      </WhenLoaded>
    </PushedScreen>
  );
}
