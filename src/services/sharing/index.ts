import { appendFile, writeFile } from '@dr.pogodin/react-native-fs';
import { sum } from '../../ledger/money';
import { textToBase64 } from '../files/base64';
import { stopIfCancelled } from '../runSteps';
import { sweepLeftovers } from './leftovers';
import { stageFile } from './stagedFile';
import type { Sharing } from './types';

const PIECE_LENGTH = 256 * 1024;
const ENDS_MID_CHARACTER = /[\uD800-\uDBFF]/;

/** Regroups text into pieces that are quick to encode and never split a character. */
function* evenPieces(chunks: readonly string[]): Generator<string> {
  let pending = '';
  for (const chunk of chunks) {
    pending += chunk;
    let start = 0;
    while (pending.length - start > PIECE_LENGTH) {
      const limit = start + PIECE_LENGTH;
      const end = ENDS_MID_CHARACTER.test(pending.charAt(limit - 1))
        ? limit - 1
        : limit;
      yield pending.slice(start, end);
      start = end;
    }
    pending = pending.slice(start);
  }
  yield pending;
}

export const sharing: Sharing = {
  canShare: true,
  stage: (file, watcher = {}) =>
    stageFile(file, async path => {
      const length = sum(file.chunks.map(chunk => chunk.length));
      let written = 0;
      for (const piece of evenPieces(file.chunks)) {
        const write = written === 0 ? writeFile : appendFile;
        await write(path, textToBase64(piece), 'base64');
        stopIfCancelled(watcher);
        written += piece.length;
        watcher.onProgress?.(written / length);
      }
    }),
  sweep: sweepLeftovers,
};
