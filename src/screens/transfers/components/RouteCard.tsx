import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../../components/format/useFormats';
import { Card } from '../../../components/ui/Card';
import { Divider } from '../../../components/ui/Divider';
import { Figure } from '../../../components/ui/Figure';
import { Row } from '../../../components/ui/Row';
import { currencyOf } from '../../../ledger/ledger';
import { scaleAmount } from '../../../ledger/money';
import type { RouteTotal } from '../../../ledger/routeTotals';
import { checkRate } from '../../../ledger/transferRates';
import { useLedger } from '../../../state/LedgerProvider';

export function RouteCard({ route }: { route: RouteTotal }): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const ledger = useLedger();
  const { count, sentMinor, receivedMinor, feeMinor } = route;
  const from = currencyOf(ledger, route.fromAccountId);
  const to = currencyOf(ledger, route.toAccountId);
  const rate = checkRate(
    ledger.exchangeRates,
    { minor: sentMinor, currency: from },
    { minor: receivedMinor, currency: to },
  );
  return (
    <Card>
      <Figure
        hero
        label={t('transfers.sent')}
        value={formats.money(sentMinor, from)}
        colour="transfer"
        detail={t('transfers.count', { count })}
        testID="route-sent"
      />
      {rate && (
        <Row>
          <Figure
            label={t('transfers.received')}
            value={formats.money(receivedMinor, to)}
            detail={t('transfers.averageRate', {
              rate: formats.rate(rate.implied),
            })}
            testID="route-received"
          />
        </Row>
      )}
      <Divider />
      <Row wrap align="flex-start">
        <Figure
          label={t('transfers.average')}
          value={formats.money(scaleAmount(sentMinor, 1, count), from)}
          testID="route-average"
        />
        <Figure
          label={t('transfers.fees')}
          value={formats.money(feeMinor, from)}
          colour={feeMinor > 0 ? 'expense' : 'text'}
          testID="route-fees"
        />
      </Row>
    </Card>
  );
}
