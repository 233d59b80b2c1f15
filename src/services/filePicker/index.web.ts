import { chooseInBrowser } from './chooseInBrowser.web';
import type { PickedText, PickFile } from './types';

/** Decoding a large file at once would block the screen. */
const SLICE_BYTES = 2 * 1024 * 1024;

async function readText(file: File, maxBytes: number): Promise<PickedText> {
  if (file.size > maxBytes) {
    return { problem: 'tooLarge' };
  }
  const decoder = new TextDecoder('utf-8', { fatal: true });
  const texts: string[] = [];
  for (let start = 0; start < file.size; start += SLICE_BYTES) {
    const end = start + SLICE_BYTES;
    const bytes = await file.slice(start, end).arrayBuffer();
    try {
      texts.push(decoder.decode(bytes, { stream: end < file.size }));
    } catch {
      return { problem: 'notText' };
    }
  }
  return { text: texts.join('') };
}

export const pickFile: PickFile = async () => {
  const file = await chooseInBrowser();
  return file ? { readText: maxBytes => readText(file, maxBytes) } : null;
};
