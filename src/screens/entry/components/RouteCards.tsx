import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/ui/IconButton';
import { Row } from '../../../components/ui/Row';
import { Stack } from '../../../components/ui/Stack';
import { findById } from '../../../ledger/ledger';
import type { TransferPreview } from '../../../ledger/transferPreview';
import { useLedgerPart } from '../../../state/LedgerProvider';
import { swapped } from '../transferValues';
import { RouteCard } from './RouteCard';
import type { TransferPartProps } from './transferPartProps';

export function RouteCards({
  value,
  reading,
  preview,
  onChange,
  showErrors,
}: TransferPartProps & { preview: TransferPreview | null }): ReactElement {
  const { t } = useTranslation();
  const { from, to } = reading;
  const missing = showErrors ? t('entry.chooseAccount') : undefined;
  const same = from === to ? t('storage.problems.sameAccount') : undefined;
  const accounts = useLedgerPart(ledger => ledger.accounts);

  // An amount received in one currency is not that amount in another.
  function chooseTo(toId: string): void {
    const keepsCurrency = findById(accounts, toId)?.currency === to?.currency;
    onChange(
      keepsCurrency ? { toId } : { toId, received: null, keepRate: false },
    );
  }

  return (
    <Row gap="sm">
      <Stack grow gap="sm">
        <RouteCard
          label={t('entry.from')}
          testID="transfer-from"
          account={from}
          balance={preview?.from}
          error={from ? undefined : missing}
          onChange={fromId => onChange({ fromId, keepRate: false })}
        />
        <RouteCard
          label={t('entry.to')}
          testID="transfer-to"
          account={to}
          balance={preview?.to}
          error={to ? same : missing}
          onChange={chooseTo}
        />
      </Stack>
      <IconButton
        icon="swap-vertical"
        label={t('entry.swap')}
        testID="transfer-swap"
        colour="transfer"
        fill="raised"
        size={22}
        onPress={() => onChange(swapped(value, reading))}
      />
    </Row>
  );
}
