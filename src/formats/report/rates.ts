import { dayOf } from '../../ledger/calendar';
import type { ExchangeRate } from '../../ledger/schema';
import type { Report } from './context';
import type { Content } from './html';
import { section } from './parts';
import { table } from './table';

export function ratesSection(
  { t, formats }: Report,
  rates: readonly ExchangeRate[],
): Content {
  return (
    rates.length > 0 &&
    section(
      {
        title: t('pdf.rates'),
        detail: t('pdf.ratesDetail'),
        rows: rates.length,
      },
      table(
        [
          {
            title: t('pdf.rate'),
            style: 'text',
            cell: formats.rate,
          },
          {
            title: t('pdf.rateSet'),
            style: 'figure',
            cell: ({ updatedAt }) => formats.day(dayOf(new Date(updatedAt))),
          },
        ],
        rates,
      ),
    )
  );
}
