import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ColumnChart } from '../../../components/charts/ColumnChart';
import { useFormats } from '../../../components/format/useFormats';
import { AppText } from '../../../components/ui/AppText';
import { Card } from '../../../components/ui/Card';
import { Divider } from '../../../components/ui/Divider';
import { FitText } from '../../../components/ui/FitText';
import { Row } from '../../../components/ui/Row';
import { Stack } from '../../../components/ui/Stack';
import { monthRange, type Period, rangeOf } from '../../../ledger/periods';
import { totalsOf } from '../../../ledger/totals';
import { cashFlowOf } from '../../../ledger/trends';
import { useLedger } from '../../../state/LedgerProvider';
import { GapTags } from '../../common/GapTags';
import { useFlowSeries } from '../useFlowSeries';

const FIGURES = ['income', 'expense', 'net'] as const;

export function CashFlowCard({ period }: { period: Period }): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const ledger = useLedger();
  const series = useFlowSeries();
  const { baseCurrency, monthStartDay } = ledger.settings;
  const flow = useMemo(() => cashFlowOf(ledger, period), [ledger, period]);
  const totals = totalsOf(ledger, { range: rangeOf(period, monthStartDay) });

  const columns = flow.columns.map(({ month, range, income, expense }) => {
    const whole = monthRange(month, monthStartDay);
    const isWhole = whole.from === range.from && whole.to === range.to;
    return {
      id: month,
      label:
        flow.unit === 'year' ? month.slice(0, 4) : formats.monthShort(month),
      title: isWhole ? formats.month(month) : formats.range(range),
      values: [income, expense],
    };
  });

  return (
    <Card title={t('reports.cashFlow.title')}>
      <Row align="flex-start" gap="sm">
        {FIGURES.map(figure => (
          <Stack key={figure} accessible grow gap="none">
            <AppText variant="caption" colour="muted">
              {t(`common.${figure}`)}
            </AppText>
            <FitText
              variant="heading"
              colour={figure === 'net' ? 'text' : figure}
              testID={`trends-${figure}`}
            >
              {formats.money(totals[figure], baseCurrency, {
                signed: figure === 'net',
              })}
            </FitText>
          </Stack>
        ))}
      </Row>
      <Divider />
      {flow.columns.some(column => column.categories.length > 0) ? (
        <>
          <AppText variant="detail" colour="muted">
            {t(
              `reports.cashFlow.${period.kind === 'month' ? 'withEarlier' : flow.unit}`,
            )}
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
