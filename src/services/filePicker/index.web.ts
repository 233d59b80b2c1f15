import { chooseInBrowser } from './chooseInBrowser.web';
import type { PickedText, PickFile } from './types';

async function readText(file: File, maxBytes: number): Promise<PickedText> {
  if (file.size > maxBytes) {
    return { problem: 'tooLarge' };
  }
  const bytes = await file.arrayBuffer();
  try {
    return { text: new TextDecoder('utf-8', { fatal: true }).decode(bytes) };
  } catch {
    return { problem: 'notText' };
  }
}

export const pickFile: PickFile = async () => {
  const file = await chooseInBrowser();
  return file ? { readText: maxBytes => readText(file, maxBytes) } : null;
};
