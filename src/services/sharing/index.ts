import { appendFile, writeFile } from '@dr.pogodin/react-native-fs';
import { toBase64 } from '../../formats/backup/bytes';
import { stopIfCancelled } from '../runSteps';
import { sweepLeftovers } from './leftovers';
import { stageFile } from './stagedFile';
import type { Sharing } from './types';

export const sharing: Sharing = {
  canShare: true,
  stage: (file, watcher = {}) =>
    stageFile(file, async path => {
      for (const [index, chunk] of file.chunks.entries()) {
        const write = index === 0 ? writeFile : appendFile;
        await write(path, toBase64(chunk), 'base64');
        stopIfCancelled(watcher);
        watcher.onProgress?.((index + 1) / file.chunks.length);
      }
    }),
  sweep: sweepLeftovers,
};
