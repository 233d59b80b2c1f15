import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/ui/Button';
import { Notice } from '../../../components/ui/Notice';
import { Row } from '../../../components/ui/Row';
import { Stack } from '../../../components/ui/Stack';
import { useAnnouncement } from '../../../components/ui/useAnnouncement';
import { sharing } from '../../../services/sharing';
import type { Destination } from '../../../services/sharing/types';
import { JobProgress } from '../../common/JobProgress';
import type { ExportJob } from '../hooks/useExportJob';

interface ExportFooterProps {
  job: ExportJob;
  /** Stands above the buttons, unless there is progress or a failure to show. */
  summary: ReactNode;
}

export function ExportFooter({
  job,
  summary,
}: ExportFooterProps): ReactElement {
  const { t } = useTranslation();
  const { state } = job;
  const saved = state.status === 'saved' ? t('exporting.saved') : undefined;
  useAnnouncement(saved);
  const actionOf = (
    destination: Destination,
  ): Pick<
    ComponentProps<typeof Button>,
    'busy' | 'disabled' | 'onPress' | 'testID'
  > => ({
    busy: state.status === 'working' && state.destination === destination,
    disabled: state.status === 'working',
    onPress: () => job.start(destination),
    testID: `export-${destination}`,
  });
  return (
    <Stack>
      {/* A toast would lie over the summary. */}
      {saved && <Notice tone="success" message={saved} testID="export-saved" />}
      <JobStatus job={job} summary={summary} />
      <Row wrap align="stretch">
        {sharing.canShare && (
          <Button
            grow
            variant="secondary"
            icon="share-outline"
            label={t('exporting.share')}
            {...actionOf('share')}
          />
        )}
        <Button
          grow
          icon="download-outline"
          label={t(sharing.canShare ? 'common.save' : 'exporting.save')}
          {...actionOf('save')}
        />
      </Row>
    </Stack>
  );
}

function JobStatus({ job, summary }: ExportFooterProps): ReactNode {
  const { t } = useTranslation();
  const { state } = job;
  if (state.status === 'failed') {
    const retry = {
      label: t('common.retry'),
      onPress: () => job.start(state.destination),
      testID: 'export-retry',
    };
    return (
      <Notice
        tone="error"
        message={state.message}
        actions={[retry]}
        testID="export-error"
      />
    );
  }
  if (state.status !== 'working' || state.progress === null) {
    return summary;
  }
  return (
    <JobProgress
      job="export"
      label={t('exporting.working')}
      fraction={state.progress}
      onCancel={job.cancel}
    />
  );
}
