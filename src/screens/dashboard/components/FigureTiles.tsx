import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../../components/format/useFormats';
import { FigureTile } from '../../../components/ui/FigureTile';
import { Row } from '../../../components/ui/Row';
import { netWorthOf } from '../../../ledger/balances';
import type { Month } from '../../../ledger/calendar';
import { monthRange } from '../../../ledger/periods';
import type { CategoryKind } from '../../../ledger/schema';
import { totalsOf } from '../../../ledger/totals';
import { type Gaps, hasGaps } from '../../../ledger/valuation';
import { useLedger } from '../../../state/LedgerProvider';
import { GapTags } from '../../common/GapTags';
import { useAppNavigation } from '../../common/routes';

const KIND_ICONS = {
  income: 'arrow-down-outline',
  expense: 'arrow-up-outline',
};

export function FigureTiles({ month }: { month: Month }): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const navigation = useAppNavigation();
  const ledger = useLedger();
  const { baseCurrency, monthStartDay } = ledger.settings;
  const totals = totalsOf(ledger, { range: monthRange(month, monthStartDay) });
  const netWorth = netWorthOf(ledger);

  function figure(
    minor: number,
    gaps: Gaps,
  ): { value: string; badge: ReactElement | false } {
    return {
      value: formats.money(minor, baseCurrency),
      badge: hasGaps(gaps) && <GapTags gaps={gaps} />,
    };
  }

  function renderKind(kind: CategoryKind): ReactElement {
    return (
      <FigureTile
        {...figure(totals[kind], totals.gaps[kind])}
        label={t(`common.totals.${kind}`)}
        icon={KIND_ICONS[kind]}
        colour={kind}
        valueColour={kind}
        onPress={() =>
          navigation.navigate('Tabs', {
            screen: 'Transactions',
            params: {
              scope: { period: { kind: 'month', month }, types: [kind] },
            },
          })
        }
        testID={`total-${kind}`}
      />
    );
  }

  return (
    <>
      <Row wrap>
        {renderKind('income')}
        {renderKind('expense')}
      </Row>
      <Row wrap>
        <FigureTile
          {...figure(totals.net, totals.gaps.net)}
          label={t('common.net')}
          icon={
            totals.net < 0 ? 'trending-down-outline' : 'trending-up-outline'
          }
          colour="budget"
          testID="total-net"
        />
        <FigureTile
          {...figure(netWorth.amountMinor, netWorth.gaps)}
          label={t('common.netWorth')}
          icon="wallet-outline"
          colour="transfer"
          onPress={() => navigation.navigate('Accounts')}
          testID="net-worth"
        />
      </Row>
    </>
  );
}
