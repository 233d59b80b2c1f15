import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Field } from '../../../components/forms/Field';
import { Card } from '../../../components/ui/Card';
import { Segments } from '../../../components/ui/Segments';
import { SwitchRow } from '../../../components/ui/SwitchRow';
import type { Dialect } from '../../../formats/csv/dialects';
import type { EntryFiles } from '../hooks/useEntryFiles';

const CHOICES: Dialect[] = ['comma', 'semicolon'];

export function CsvOptionsCard({
  selection: { hasBalances },
  options,
  change,
}: EntryFiles): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <Field
        label={t('exporting.dialects.label')}
        hint={t(`exporting.dialects.${options.dialect}Example`)}
      >
        <Segments
          quiet
          label={t('exporting.dialects.label')}
          options={CHOICES.map(id => ({
            id,
            label: t(`exporting.dialects.${id}`),
            testID: `dialect-${id}`,
          }))}
          value={options.dialect}
          onChange={dialect => change({ dialect })}
        />
      </Field>
      <SwitchRow
        title={t('exporting.openingRows')}
        subtitle={t(
          hasBalances ? 'exporting.openingRowsHint' : 'exporting.noBalances',
        )}
        value={options.openingRows && hasBalances}
        disabled={!hasBalances}
        onChange={openingRows => change({ openingRows })}
        testID="export-opening-rows"
      />
    </Card>
  );
}
