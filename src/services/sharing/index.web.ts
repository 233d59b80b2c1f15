import type { Sharing } from './types';

// A download reads its blob after the click, so the address outlives it until the next one.
let lastUrl = '';

export const sharing: Sharing = {
  canShare: false,
  async stage({ name, mimeType, chunks }) {
    const blob = new Blob([...chunks], { type: mimeType });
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
