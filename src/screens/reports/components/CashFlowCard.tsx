import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ColumnChart } from '../../../components/charts/ColumnChart';
import { useFormats } from '../../../components/format/useFormats';
import { AppText } from '../../../components/ui/AppText';
import { Card } from '../../../components/ui/Card';
import { Divider } from '../../../components/ui/Divider';
import { Row } from '../../../components/ui/Row';
import { Stack } from '../../../components/ui/Stack';
import { type Period, rangeOf } from '../../../ledger/periods';
import { totalsOf } from '../../../ledger/totals';
import { cashFlowOf } from '../../../ledger/trends';
import { useLedger } from '../../../state/LedgerProvider';
import { GapTags } from '../../common/GapTags';
import { useSpanLabels } from '../../spending/hooks/useSpanLabels';
import { useFlowSeries } from '../useFlowSeries';

const FIGURES = ['income', 'expense', 'net'] as const;

export function CashFlowCard({ period }: { period: Period }): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const ledger = useLedger();
  const series = useFlowSeries();
  const labelsOf = useSpanLabels();
  const { baseCurrency, monthStartDay } = ledger.settings;
  const flow = useMemo(() => cashFlowOf(ledger, period), [ledger, period]);
  const totals = totalsOf(ledger, { range: rangeOf(period, monthStartDay) });

  const unit = flow.columns[0]?.unit === 'year' ? 'year' : 'month';
  const caption = period.kind === 'month' ? 'withEarlier' : unit;
  const columns = flow.columns.map(column => ({
    ...labelsOf(column),
    id: column.range.from,
    values: [column.income, column.expense],
  }));

  return (
    <Card title={t('reports.cashFlow.title')}>
      <Row wrap justify="space-between">
        {FIGURES.map(figure => (
          <Stack key={figure} accessible gap="none">
            <AppText variant="caption" colour="muted">
              {t(figure === 'net' ? 'common.net' : `common.totals.${figure}`)}
            </AppText>
            <AppText
              variant="heading"
              colour={figure === 'net' ? 'text' : figure}
              testID={`trends-${figure}`}
            >
              {formats.money(totals[figure], baseCurrency, {
                signed: figure === 'net',
              })}
            </AppText>
          </Stack>
        ))}
      </Row>
      <Divider />
      {flow.columns.some(column => column.categories.length > 0) ? (
        <>
          <AppText variant="detail" colour="muted">
            {t(`reports.cashFlow.${caption}`)}
          </AppText>
          <ColumnChart
            grouped
            label={t('reports.cashFlow.title')}
            currency={baseCurrency}
            series={series}
            columns={columns}
            testID="cash-flow"
          />
        </>
      ) : (
        <AppText variant="detail" colour="muted">
          {t('reports.cashFlow.none')}
        </AppText>
      )}
      <GapTags gaps={flow.gaps} />
    </Card>
  );
}
