import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../../components/format/useFormats';
import { Chip } from '../../../components/ui/Chip';
import { ChipRow } from '../../../components/ui/ChipRow';
import type { TransferPreview } from '../../../ledger/transferPreview';
import { useFieldRules } from '../../common/useFieldRules';
import { arriving } from '../transferValues';
import type { TransferPartProps } from './transferPartProps';

/** One tap each: pay off the destination, empty the source, add a fee. */
export function TransferShortcuts({
  ledger,
  value,
  reading,
  preview,
  onChange,
}: TransferPartProps & {
  preview: TransferPreview | null;
}): ReactElement | null {
  const { t } = useTranslation();
  const { money, locale } = useFormats();
  const { writeAmount } = useFieldRules();
  const { currency, toCurrency } = reading;
  const { owedMinor = 0, emptyingMinor = 0 } = preview ?? {};
  if (owedMinor === 0 && emptyingMinor === 0 && value.fee !== null) {
    return null;
  }
  return (
    <ChipRow>
      {owedMinor > 0 && (
        <Chip
          label={t('entry.payOff', {
            amount: money(owedMinor, toCurrency ?? currency),
          })}
          icon="checkmark-done-outline"
          iconColour="transfer"
          testID="transfer-pay-off"
          onPress={() => onChange(arriving(ledger, owedMinor, reading, locale))}
        />
      )}
      {emptyingMinor > 0 && (
        <Chip
          label={t('entry.moveAll', { amount: money(emptyingMinor, currency) })}
          icon="exit-outline"
          iconColour="transfer"
          testID="transfer-move-all"
          onPress={() =>
            onChange({ amount: writeAmount(emptyingMinor, currency) })
          }
        />
      )}
      {value.fee === null && (
        <Chip
          label={t('entry.fee.add')}
          icon="add"
          iconColour="transfer"
          testID="transfer-fee-add"
          onPress={() => onChange({ fee: '' })}
        />
      )}
    </ChipRow>
  );
}
