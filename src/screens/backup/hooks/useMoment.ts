import { useFormats } from '../../../components/format/useFormats';
import { dayOf } from '../../../ledger/calendar';

/** Shows an instant as the day and time of this device's clock. */
export function useMoment(): (instant: string) => string {
  const { day, locale } = useFormats();
  return instant => {
    const moment = new Date(instant);
    const time = moment.toLocaleTimeString(locale, {
      hour: 'numeric',
      minute: '2-digit',
    });
    return `${day(dayOf(moment))}, ${time}`;
  };
}
