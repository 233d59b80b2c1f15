import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../components/format/useFormats';
import { AppText } from '../../components/ui/AppText';
import { EmptyState } from '../../components/ui/EmptyState';
import { ListRow } from '../../components/ui/ListRow';
import { PushedScreen } from '../../components/ui/PushedScreen';
import { Tag } from '../../components/ui/Tag';
import { currencyName } from '../../formats/currencyName';
import { dayOf } from '../../ledger/calendar';
import { currenciesWithoutRate, pairKey } from '../../ledger/rates';
import { useLedger } from '../../state/LedgerProvider';
import { useAppNavigation } from '../common/routes';

export function RatesScreen(): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const { navigate } = useAppNavigation();
  const ledger = useLedger();
  const missing = currenciesWithoutRate(ledger);
  const add = { label: t('rates.add'), onPress: () => navigate('Rate') };
  return (
    <PushedScreen
      title={t('rates.title')}
      action={{ ...add, icon: 'add', testID: 'add-rate' }}
    >
      {missing.map(currency => (
        <ListRow
          key={currency}
          card
          title={currency}
          subtitle={currencyName(currency, formats.locale)}
          label={`${currency}, ${t('common.rateMissing')}`}
          trailing={<Tag label={t('common.rateMissing')} colour="warning" />}
          chevron
          onPress={() => navigate('Rate', { currency })}
          testID={`missing-rate-${currency}`}
        />
      ))}
      {ledger.exchangeRates.map(rate => (
        <ListRow
          key={pairKey(rate)}
          card
          title={formats.rate(rate)}
          subtitle={t('rates.updated', {
            day: formats.day(dayOf(new Date(rate.updatedAt))),
          })}
          chevron
          onPress={() =>
            navigate('Rate', { currency: rate.currency, base: rate.base })
          }
          testID={`rate-${pairKey(rate)}`}
        />
      ))}
      {missing.length + ledger.exchangeRates.length === 0 ? (
        <EmptyState
          icon="swap-vertical-outline"
          title={t('rates.empty')}
          message={t('rates.emptyMessage')}
          action={add}
        />
      ) : (
        <AppText variant="detail" colour="muted">
          {t('rates.explanation')}
        </AppText>
      )}
    </PushedScreen>
  );
}
