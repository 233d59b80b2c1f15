import { inBatches } from '../../formats/steps';
import { runSteps } from '../runSteps';
import type { Sharing } from './types';

// A download reads its blob after the click, so the address outlives it until the next one.
let lastUrl = '';

export const sharing: Sharing = {
  canShare: false,
  async stage({ name, mimeType, chunks }, watcher) {
    // A blob copies its bytes as it is made, which for a whole file would hold up the screen.
    const parts = inBatches(chunks, 1, batch => new Blob(batch as BlobPart[]));
    const blob = new Blob(await runSteps(parts, watcher), { type: mimeType });
    return async () => {
      URL.revokeObjectURL(lastUrl);
      lastUrl = URL.createObjectURL(blob);
      const link = document.createElement('a');
      link.href = lastUrl;
      link.download = name;
      link.click();
      return 'saved';
    };
  },
  async sweep() {
    URL.revokeObjectURL(lastUrl);
  },
};
