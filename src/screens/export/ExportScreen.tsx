import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/ui/AppText';
import { PushedScreen } from '../../components/ui/PushedScreen';
import { Segments } from '../../components/ui/Segments';
import { RestoreSection } from '../backup/RestoreSection';
import { useParams } from '../common/routes';
import { CsvOptionsCard } from './components/CsvOptionsCard';
import { ExportFooter } from './components/ExportFooter';
import { FileSummary } from './components/FileSummary';
import { PdfOptionsCard } from './components/PdfOptionsCard';
import { ScopeFields } from './components/ScopeFields';
import { useBackupFile } from './hooks/useBackupFile';
import { useEntryFiles } from './hooks/useEntryFiles';
import { useExportJob } from './hooks/useExportJob';
import { useExportScope } from './hooks/useExportScope';

const FORMATS = [
  { id: 'csv', icon: 'grid-outline' },
  { id: 'pdf', icon: 'document-text-outline' },
  { id: 'json', icon: 'archive-outline' },
] as const;

export function ExportScreen(): ReactElement {
  const { t } = useTranslation();
  const params = useParams<'Export'>();
  const [format, setFormat] = useState(
    FORMATS.find(({ id }) => id === params?.format)?.id ?? 'csv',
  );
  const scope = useExportScope(params?.scope);
  const files = useEntryFiles(scope);
  const backup = useBackupFile();
  const job = useExportJob(format === 'json' ? backup : files[format]);
  const summary = format !== 'json' && (
    <FileSummary name={files[format].name} selection={files.selection} />
  );
  return (
    <PushedScreen
      title={t('exporting.title')}
      footer={<ExportFooter job={job} summary={summary} />}
    >
      <Segments
        label={t('exporting.format')}
        options={FORMATS.map(option => ({
          ...option,
          label: t(`exporting.formats.${option.id}.name`),
          testID: `format-${option.id}`,
        }))}
        value={format}
        onChange={chosen => {
          job.cancel();
          setFormat(chosen);
        }}
      />
      <AppText variant="detail" colour="muted">
        {t(`exporting.formats.${format}.purpose`)}
      </AppText>
      {format === 'json' ? backup.options : <ScopeFields {...scope} />}
      {format === 'csv' && <CsvOptionsCard {...files} />}
      {format === 'pdf' && <PdfOptionsCard {...files} />}
      <RestoreSection />
    </PushedScreen>
  );
}
