import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/ui/Card';
import { Notice } from '../../../components/ui/Notice';
import { SwitchRow } from '../../../components/ui/SwitchRow';
import {
  hasTooManyToList,
  MOST_LISTED_ENTRIES,
} from '../../../formats/report/entries';
import type { EntryFiles } from '../hooks/useEntryFiles';

export function PdfOptionsCard({
  selection,
  options,
  change,
}: EntryFiles): ReactElement {
  const { t } = useTranslation();
  if (hasTooManyToList(selection)) {
    return (
      <Notice
        message={t('exporting.tooMany', { limit: MOST_LISTED_ENTRIES })}
        testID="export-too-many"
      />
    );
  }
  return (
    <Card list>
      <SwitchRow
        title={t('exporting.withEntries')}
        subtitle={t('exporting.withEntriesHint')}
        value={options.withEntries}
        onChange={withEntries => change({ withEntries })}
        testID="export-with-entries"
      />
    </Card>
  );
}
