import { useFormats } from '../../../components/format/useFormats';
import type { Span } from '../../../ledger/overTime';
import { monthRange } from '../../../ledger/periods';
import { useSettings } from '../../../state/LedgerProvider';

/** A short label for a chart's axis, and a full title. */
export function useSpanLabels(): (span: Span) => {
  label: string;
  title: string;
} {
  const formats = useFormats();
  const { monthStartDay } = useSettings();
  return span => {
    const { from, to } = span.range;
    const days = formats.range(span.range);
    switch (span.unit) {
      case 'day':
        return { label: formats.dayShort(from), title: formats.dayLong(from) };
      case 'week':
        return { label: formats.dayShort(from), title: days };
      case 'year':
        return { label: from.slice(0, 4), title: days };
      case 'month': {
        const whole = monthRange(span.month, monthStartDay);
        const isPlain =
          monthStartDay === 1 && from === whole.from && to === whole.to;
        return {
          label: formats.monthShort(span.month),
          title: isPlain ? formats.month(span.month) : days,
        };
      }
    }
  };
}
