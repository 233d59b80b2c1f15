import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../../components/format/useFormats';
import { Card } from '../../../components/ui/Card';
import { Divider } from '../../../components/ui/Divider';
import { Figure } from '../../../components/ui/Figure';
import { Row } from '../../../components/ui/Row';
import { netWorthOf } from '../../../ledger/balances';
import { assetsAndDebts } from '../../../ledger/holdings';
import { useLedger } from '../../../state/LedgerProvider';
import { GapTags } from '../../common/GapTags';

export function NetWorthCard(): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const ledger = useLedger();
  const { amountMinor, gaps } = netWorthOf(ledger);
  const { assetsMinor, debtsMinor } = assetsAndDebts(ledger);
  const money = (minor: number): string =>
    formats.money(minor, ledger.settings.baseCurrency);
  return (
    <Card>
      <Figure
        hero
        label={t('common.netWorth')}
        value={money(amountMinor)}
        testID="net-worth"
      />
      <GapTags gaps={gaps} />
      {debtsMinor < 0 && (
        <>
          <Divider />
          <Row wrap align="flex-start">
            <Figure
              label={t('accounts.assets')}
              value={money(assetsMinor)}
              colour="income"
              testID="total-assets"
            />
            <Figure
              label={t('accounts.debts')}
              value={money(debtsMinor)}
              colour="expense"
              testID="total-debts"
            />
          </Row>
        </>
      )}
    </Card>
  );
}
