import { moveFile, read } from '@dr.pogodin/react-native-fs';
import { generatePDF } from 'react-native-html-to-pdf';
import { PAGE_MARGIN } from '../../formats/report/paper';
import { stageFile } from '../sharing/stagedFile';
import type { PdfJob, StagePdf } from './types';

const TIMEOUT_MS = 60_000;
const PDF_SIGNATURE = '%PDF-';

/** Gives the path of the PDF. On iOS a page that fails to load never settles, hence the timeout. */
function convert({ html, paper }: PdfJob): Promise<string> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error('The PDF took too long')),
      TIMEOUT_MS,
    );
    generatePDF({
      html,
      width: paper.width,
      height: paper.height,
      // These three are for iOS. Android takes them from the page's style sheet.
      padding: PAGE_MARGIN,
      bgColor: '#FFFFFF',
      shouldPrintBackgrounds: true,
    })
      .then(({ filePath }) => resolve(filePath), reject)
      .finally(() => clearTimeout(timer));
  });
}

export const stagePdf: StagePdf = job =>
  stageFile({ name: job.name, mimeType: 'application/pdf' }, async path => {
    // iOS reports success even if it could not write the file.
    await moveFile(await convert(job), path);
    const start = await read(path, PDF_SIGNATURE.length, 0, 'ascii');
    if (start !== PDF_SIGNATURE) {
      throw new Error('The PDF came out empty');
    }
  });
