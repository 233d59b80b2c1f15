import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { niceTicks } from '../../formats/chartGeometryAxis';
import { sum } from '../../ledger/money';
import { useFormats } from '../format/useFormats';
import { type Column, type ColumnData, columnShapes } from './columnShapes';
import { type LegendItem, legendOf } from './Legend';
import { type ChartProps, Plot } from './Plot';

interface ColumnChartProps extends ChartProps, ColumnData {
  selectedId?: string | null;
  onPress?: (id: string) => void;
}

export function ColumnChart(props: ColumnChartProps): ReactElement {
  const { series, columns, grouped, mark, lines = [], currency } = props;
  const { t } = useTranslation();
  const { money } = useFormats();
  const isStack = !grouped && series.length > 1;
  const selected = columns.findIndex(({ id }) => id === props.selectedId);
  const highest = Math.max(
    0,
    ...lines.map(line => line.value),
    ...columns.map(column => column.mark ?? 0),
    ...columns.flatMap(({ values }) => (grouped ? values : sum(values))),
  );

  function figuresOf(column: Column): LegendItem[] {
    const figures: LegendItem[] = series.flatMap((one, index) => {
      const value = column.values[index] ?? 0;
      return isStack && value === 0
        ? []
        : { ...one, value: money(value, currency) };
    });
    if (isStack && figures.length !== 1) {
      const value = money(sum(column.values), currency);
      figures.push({ label: t('common.total'), colour: 'text', value });
    }
    if (mark && typeof column.mark === 'number') {
      const value = money(column.mark, currency);
      figures.push({ ...mark, line: 'solid', value });
    }
    return figures;
  }

  const legend: LegendItem[] = [
    ...(series.length > 1 ? legendOf(series) : []),
    ...lines.map((line): LegendItem => ({
      ...line,
      line: 'dashed',
      value: money(line.value, currency),
    })),
  ];
  if (mark && columns.some(column => typeof column.mark === 'number')) {
    legend.push({ ...mark, line: 'solid' });
  }

  return (
    <Plot
      {...props}
      readings={columns.map(column => ({
        ...column,
        figures: figuresOf(column),
      }))}
      ticks={niceTicks(0, highest)}
      draw={(scale, touched) =>
        columnShapes(props, scale, touched < 0 ? selected : touched)
      }
      legend={legend}
    />
  );
}
