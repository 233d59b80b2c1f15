import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../../components/format/useFormats';
import { AppText } from '../../../components/ui/AppText';
import { Card } from '../../../components/ui/Card';
import { Stack } from '../../../components/ui/Stack';
import { pairKey } from '../../../ledger/rates';
import type { ExchangeRate } from '../../../ledger/schema';
import { useSettings } from '../../../state/LedgerProvider';
import { useAppNavigation } from '../../common/routes';

/** Names the rates behind the figures, since a new rate changes old totals too. */
export function RatesCard({
  rates,
}: {
  rates: readonly ExchangeRate[];
}): ReactElement | null {
  const { t } = useTranslation();
  const formats = useFormats();
  const navigation = useAppNavigation();
  const { baseCurrency } = useSettings();
  if (rates.length === 0) {
    return null;
  }
  return (
    <Card
      title={t('spending.rates.title')}
      subtitle={t('spending.rates.note', { currency: baseCurrency })}
      action={{
        label: t('spending.rates.edit'),
        onPress: () => navigation.navigate('Rates'),
        testID: 'rates-edit',
      }}
      testID="rates-used"
    >
      <Stack gap="xs">
        {rates.map(rate => (
          <AppText key={pairKey(rate)} variant="label">
            {formats.rate(rate)}
          </AppText>
        ))}
      </Stack>
    </Card>
  );
}
