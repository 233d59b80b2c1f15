import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../../components/format/useFormats';
import { usePeriodLabel } from '../../../components/format/usePeriodLabel';
import { showToast } from '../../../components/ui/toast';
import { type CsvOptions, writeCsv } from '../../../formats/csv/csv';
import { dialectOf } from '../../../formats/csv/dialects';
import { nameStamp, periodStamp } from '../../../formats/fileName';
import { paperOf } from '../../../formats/report/paper';
import { writeReport } from '../../../formats/report/report';
import type { Ledger } from '../../../ledger/ledger';
import {
  select,
  type Selection,
  statementAccount,
} from '../../../ledger/selection';
import { readDeviceLocale } from '../../../services/deviceLocale';
import { stagePdf } from '../../../services/pdf';
import {
  runSteps,
  type Watcher,
  watchStretch,
} from '../../../services/runSteps';
import { sharing } from '../../../services/sharing';
import type { SendFile } from '../../../services/sharing/types';
import { useLedger, useLedgerStore } from '../../../state/LedgerProvider';
import { createQueue } from '../../../state/queue';
import { currentDay } from '../../../state/stamps';
import type { FileMaker } from './useExportJob';
import type { ExportScope } from './useExportScope';

export interface FileOptions extends CsvOptions {
  withEntries: boolean;
}

export interface EntryFile extends FileMaker {
  name: string;
}

export interface EntryFiles {
  selection: Selection;
  options: FileOptions;
  change(part: Partial<FileOptions>): void;
  csv: EntryFile;
  pdf: EntryFile;
}

type Stage = (
  ledger: Ledger,
  selection: Selection,
  watcher: Watcher,
) => Promise<SendFile>;

// A cancelled PDF keeps printing, and the next one has to wait for it.
const inPrintOrder = createQueue();

/** The CSV and the PDF of the entries in a scope. */
export function useEntryFiles({ scope, view }: ExportScope): EntryFiles {
  const { t } = useTranslation();
  const formats = useFormats();
  const store = useLedgerStore();
  const shownLedger = useLedger();
  const shown = useMemo(() => select(shownLedger, scope), [shownLedger, scope]);
  const { label } = usePeriodLabel(
    view.period,
    shownLedger.settings.monthStartDay,
  );
  const [options, setOptions] = useState<FileOptions>({
    dialect: dialectOf(formats.locale),
    openingRows: false,
    withEntries: true,
  });

  const account = statementAccount(shown);
  const stemOf = (kind: 'csv' | 'report' | 'statement'): string =>
    [
      t(`exporting.fileNames.${kind}`),
      account && nameStamp(account.name),
      scope.period
        ? periodStamp(scope.period)
        : t('exporting.fileNames.allTime'),
    ]
      .filter(Boolean)
      .join('-');
  const csvName = `${stemOf('csv')}.csv`;
  const pdfName = `${stemOf(account ? 'statement' : 'report')}.pdf`;

  const stageCsv: Stage = async (ledger, selection, watcher) => {
    const chunks = await runSteps(
      writeCsv(ledger, selection, options),
      watchStretch(watcher, 0, 0.7),
    );
    return sharing.stage(
      { name: csvName, mimeType: 'text/csv', chunks },
      watchStretch(watcher, 0.7, 1),
    );
  };

  const stageReport: Stage = async (ledger, selection, watcher) => {
    const paper = paperOf(readDeviceLocale().region);
    const report = writeReport({
      ledger,
      selection,
      withEntries: options.withEntries,
      periodName: scope.period ? label : formats.range(selection.range),
      today: currentDay(),
      paper,
      formats,
      t,
    });
    const html = await runSteps(report, watchStretch(watcher, 0, 0.6));
    // Printing tells nothing of its own progress.
    watcher.onProgress?.(0.6);
    return inPrintOrder(() => stagePdf({ name: pdfName, html, paper }));
  };

  /** What is on screen may lack history that is still loading, so the entries are selected again. */
  const fromWholeLedger =
    (stage: Stage): FileMaker['stage'] =>
    async watcher => {
      const ledger = await store.whole();
      const selection = select(ledger, scope);
      if (selection.entries.length === 0) {
        showToast({ message: t('exporting.nothingHint') });
        return null;
      }
      return stage(ledger, selection, watcher);
    };

  return {
    selection: shown,
    options,
    change: part => setOptions(before => ({ ...before, ...part })),
    csv: {
      name: csvName,
      stage: fromWholeLedger(stageCsv),
      failureMessage: t('exporting.failed'),
    },
    pdf: {
      name: pdfName,
      stage: fromWholeLedger(stageReport),
      failureMessage: t('exporting.pdfFailed'),
    },
  };
}
