import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { LineChart } from '../../../components/charts/LineChart';
import { useFormats } from '../../../components/format/useFormats';
import { AppText } from '../../../components/ui/AppText';
import { Card } from '../../../components/ui/Card';
import { FitText } from '../../../components/ui/FitText';
import { Stack } from '../../../components/ui/Stack';
import { countDays, monthOf } from '../../../ledger/calendar';
import { type Period, rangeOf } from '../../../ledger/periods';
import { netWorthTrendOf } from '../../../ledger/trends';
import { useLedger } from '../../../state/LedgerProvider';
import { useToday } from '../../../state/useToday';
import { GapTags } from '../../common/GapTags';

const LONGEST_YEAR = 366;

export function NetWorthCard({ period }: { period: Period }): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const ledger = useLedger();
  const today = useToday();
  const { baseCurrency, monthStartDay } = ledger.settings;
  const { from, to } = rangeOf(period, monthStartDay);
  const { points, latest, gaps } = useMemo(
    () => netWorthTrendOf(ledger, { from, to }, today),
    [ledger, from, to, today],
  );
  const title = t('common.netWorth');
  if (!latest) {
    return <Card title={title} subtitle={t('reports.notBegun')} />;
  }
  const spansYears = countDays({ from, to }) > LONGEST_YEAR;
  const changeColour = latest.changeMinor > 0 ? 'income' : 'expense';
  const amount = formats.money(latest.changeMinor, baseCurrency, {
    signed: true,
  });

  return (
    <Card
      title={title}
      subtitle={t('reports.netWorth.on', { day: formats.day(latest.day) })}
    >
      <Stack gap="none">
        <FitText variant="title" testID="trends-net-worth">
          {formats.money(latest.amountMinor, baseCurrency)}
        </FitText>
        <AppText
          variant="label"
          colour={latest.changeMinor === 0 ? 'muted' : changeColour}
          testID="trends-net-worth-change"
        >
          {latest.changeMinor === 0
            ? t('reports.netWorth.unchanged')
            : t('reports.netWorth.change', { amount })}
        </AppText>
      </Stack>
      {points.some(point => point.amountMinor) && (
        <LineChart
          label={title}
          currency={baseCurrency}
          series={[{ label: title, colour: 'transfer' }]}
          points={points.map(({ day, amountMinor }) => ({
            id: day,
            label: spansYears
              ? `${formats.monthShort(monthOf(day))} ${day.slice(0, 4)}`
              : formats.dayShort(day),
            title: formats.dayLong(day),
            values: [amountMinor],
          }))}
          testID="net-worth-line"
        />
      )}
      <GapTags gaps={gaps} />
    </Card>
  );
}
