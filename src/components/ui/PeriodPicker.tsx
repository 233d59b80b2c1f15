import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { type Day, type DayRange, inRange, isDay } from '../../ledger/calendar';
import {
  budgetMonthOf,
  changePeriodKind,
  type Period,
  type PeriodKind,
  rangeOf,
  shiftPeriod,
} from '../../ledger/periods';
import { usePeriodLabel } from '../format/usePeriodLabel';
import { DateField } from '../forms/DateField';
import { OptionSheet } from '../forms/OptionSheet';
import { PeriodStepper } from './PeriodStepper';
import { Row } from './Row';
import { Segments } from './Segments';
import { Stack } from './Stack';
import { useTextRoom } from './useTextScale';

const KINDS: PeriodKind[] = ['month', 'quarter', 'year', 'custom'];

interface PeriodPickerProps {
  period: Period;
  startDay: number;
  today: Day;
  onChange: (period: Period) => void;
  /** One row: the period's name opens the kinds in a sheet. Not with `allTime`. */
  compact?: boolean;
  /** Adds "All time" as a fifth choice. The owner keeps whether it is on. */
  allTime?: { value: boolean; onChange: (value: boolean) => void };
}

export function PeriodPicker({
  period,
  startDay,
  today,
  onChange,
  compact,
  allTime,
}: PeriodPickerProps): ReactElement {
  const { t } = useTranslation();
  const labels = usePeriodLabel(period, startDay);
  const [choosing, setChoosing] = useState(false);
  const kinds = (allTime ? [...KINDS, 'all' as const] : KINDS).map(id => ({
    id,
    label: t(`common.period.${id}`),
    testID: `period-${id}`,
  }));
  const chooser = {
    label: t('common.period.label'),
    onPress: () => setChoosing(true),
    testID: 'period-kind',
  };
  const toCurrent = {
    label: t('common.period.current'),
    onPress: () =>
      onChange({
        kind: period.kind === 'custom' ? 'month' : period.kind,
        month: budgetMonthOf(today, startDay),
      }),
    testID: 'period-current',
  };
  const isCurrent = inRange(today, rangeOf(period, startDay));

  function chooseKind(kind: PeriodKind | 'all'): void {
    allTime?.onChange(kind === 'all');
    if (kind !== 'all') {
      onChange(changePeriodKind(period, kind, startDay));
    }
  }

  function step(steps: number): void {
    const next = shiftPeriod(period, steps);
    const { from, to } = rangeOf(next, startDay);
    // A long custom range is few steps from the ends of the calendar.
    if (isDay(from) && isDay(to)) {
      onChange(next);
    }
  }

  return (
    <Stack gap="sm">
      {compact ? (
        <OptionSheet
          visible={choosing}
          title={chooser.label}
          options={kinds}
          value={period.kind}
          onChange={chooseKind}
          onClose={() => setChoosing(false)}
        />
      ) : (
        <Segments
          quiet
          label={chooser.label}
          options={kinds}
          value={allTime?.value ? 'all' : period.kind}
          onChange={chooseKind}
        />
      )}
      {!allTime?.value && (
        <PeriodStepper
          {...labels}
          onStep={step}
          reset={isCurrent ? undefined : toCurrent}
          chooser={compact ? chooser : undefined}
        />
      )}
      {!allTime?.value && period.kind === 'custom' && (
        <RangeFields
          range={period}
          onChange={range => onChange({ kind: 'custom', ...range })}
        />
      )}
    </Stack>
  );
}

interface RangeFieldsProps {
  range: DayRange;
  onChange: (range: DayRange) => void;
}

/** An end that is moved past the other takes it along, so the range is never backwards. */
function RangeFields({
  range: { from, to },
  onChange,
}: RangeFieldsProps): ReactElement {
  const { t } = useTranslation();
  const room = useTextRoom(172);
  return (
    <Row wrap align="flex-start">
      <View style={room}>
        <DateField
          label={t('common.period.from')}
          value={from}
          onChange={day => onChange({ from: day, to: day > to ? day : to })}
          testID="period-from"
        />
      </View>
      <View style={room}>
        <DateField
          label={t('common.period.to')}
          value={to}
          onChange={day => onChange({ from: day < from ? day : from, to: day })}
          testID="period-to"
        />
      </View>
    </Row>
  );
}
