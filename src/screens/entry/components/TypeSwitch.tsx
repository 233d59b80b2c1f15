import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Segments } from '../../../components/ui/Segments';
import type { EntryType } from '../../../ledger/entries';

const TYPES: readonly EntryType[] = ['expense', 'income', 'transfer'];

interface TypeSwitchProps {
  value: EntryType;
  onChange: (type: EntryType) => void;
}

export function TypeSwitch(props: TypeSwitchProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Segments
      {...props}
      label={t('entry.type')}
      options={TYPES.map(id => ({
        id,
        label: t(`common.${id}`),
        colour: id,
        testID: `entry-type-${id}`,
      }))}
    />
  );
}
