import { read, stat, unlink } from '@dr.pogodin/react-native-fs';
import {
  type DocumentPickerResponse,
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';
import { decodeUtf8 } from '../../formats/utf8';
import { PICKED_NAME } from '../sharing/leftovers';
import type { PickedText, PickFile } from './types';

/** In one piece, a large file would not fit in Android's heap. */
const SLICE_BYTES = 1024 * 1024;
const LAST_WIDE_CHARACTER = /[\xC0-\xFF][\x80-\xBF]*$/;

async function readCopy(path: string, maxBytes: number): Promise<PickedText> {
  const { size } = await stat(path);
  if (size > maxBytes) {
    return { problem: 'tooLarge' };
  }
  const texts: string[] = [];
  let carried = '';
  for (let start = 0; start < size; start += SLICE_BYTES) {
    const bytes =
      carried + atob(await read(path, SLICE_BYTES, start, 'base64'));
    // A slice may end inside a character, which then goes with the next one.
    const isLast = start + SLICE_BYTES >= size;
    carried = isLast
      ? ''
      : (LAST_WIDE_CHARACTER.exec(bytes.slice(-3))?.[0] ?? '');
    try {
      texts.push(decodeUtf8(bytes.slice(0, bytes.length - carried.length)));
    } catch {
      return { problem: 'notText' };
    }
  }
  return { text: texts.join('') };
}

async function readText(
  { uri, size }: DocumentPickerResponse,
  maxBytes: number,
): Promise<PickedText> {
  // Some providers tell no size, so the copy's is checked too.
  if (size !== null && size > maxBytes) {
    return { problem: 'tooLarge' };
  }
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: PICKED_NAME }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error('The chosen file could not be copied');
  }
  const path = decodeURIComponent(copy.localUri.replace(/^file:\/\//, ''));
  try {
    return await readCopy(path, maxBytes);
  } finally {
    // Each copy gets a folder of its own.
    await unlink(path.slice(0, path.lastIndexOf('/'))).catch(() => undefined);
  }
}

export const pickFile: PickFile = async () => {
  try {
    // With a JSON filter, some providers hide valid backups.
    const [file] = await pick({ type: [types.allFiles] });
    return { readText: maxBytes => readText(file, maxBytes) };
  } catch (error) {
    if (
      isErrorWithCode(error) &&
      error.code === errorCodes.OPERATION_CANCELED
    ) {
      return null;
    }
    throw error;
  }
};
