import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../../components/format/useFormats';
import { AppText } from '../../../components/ui/AppText';
import { Icon } from '../../../components/ui/Icon';
import { Notice } from '../../../components/ui/Notice';
import { Row } from '../../../components/ui/Row';
import { Stack } from '../../../components/ui/Stack';
import { SwitchRow } from '../../../components/ui/SwitchRow';
import { checkRate } from '../../../ledger/transferRates';
import type { TransferPartProps } from './transferPartProps';

interface RateReportProps extends TransferPartProps {
  /** Of the amount received. */
  currency: string;
  offersKeep: boolean;
}

/** The rate that the two amounts imply, held against the stored one. */
export function RateReport({
  ledger,
  value,
  reading,
  onChange,
  currency,
  offersKeep,
}: RateReportProps): ReactElement | null {
  const { t } = useTranslation();
  const formats = useFormats();
  const check = checkRate(
    ledger.exchangeRates,
    { minor: reading.amountMinor, currency: reading.currency },
    { minor: reading.toAmountMinor, currency },
  );
  if (!check) {
    return null;
  }
  const { implied, stored, far, isNew } = check;

  return (
    <Stack gap="sm">
      <Row gap="sm">
        <Icon name="swap-horizontal" size={16} colour="transfer" />
        <AppText variant="label" testID="transfer-rate">
          {formats.rate(implied)}
        </AppText>
      </Row>
      {far && stored && (
        <Notice
          tone="warning"
          testID="transfer-rate-far"
          message={t('entry.rate.far', { rate: formats.rate(stored) })}
        />
      )}
      {offersKeep && isNew && (
        <SwitchRow
          title={t('entry.rate.keep')}
          subtitle={
            stored
              ? t('entry.rate.keepReplaces', { rate: formats.rate(stored) })
              : t('entry.rate.keepFirst')
          }
          testID="transfer-keep-rate"
          value={value.keepRate}
          onChange={keepRate => onChange({ keepRate })}
        />
      )}
    </Stack>
  );
}
