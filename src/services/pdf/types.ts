import type { Paper } from '../../formats/report/paper';
import type { SendFile } from '../sharing/types';

export interface PdfJob {
  /** With its extension, and no folder. */
  name: string;
  /** A whole page that loads nothing from elsewhere. */
  html: string;
  paper: Paper;
}

/** Run one at a time: the phone has one web view, where a second job would take the first one's place. */
export type StagePdf = (job: PdfJob) => Promise<SendFile>;
