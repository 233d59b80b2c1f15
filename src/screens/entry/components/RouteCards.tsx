import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/ui/IconButton';
import { Row } from '../../../components/ui/Row';
import { Stack } from '../../../components/ui/Stack';
import type { TransferPreview } from '../../../ledger/transferPreview';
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
  return (
    <Row gap="sm">
      <Stack grow gap="sm">
        <RouteCard
          label={t('entry.from')}
          testID="transfer-from"
          account={from}
          balance={preview?.from}
          error={from ? undefined : missing}
          onChange={fromId => onChange({ fromId })}
        />
        <RouteCard
          label={t('entry.to')}
          testID="transfer-to"
          account={to}
          balance={preview?.to}
          error={to ? same : missing}
          onChange={toId => onChange({ toId })}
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
