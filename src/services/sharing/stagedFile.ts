import {
  CachesDirectoryPath,
  mkdir,
  unlink,
} from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  isErrorWithCode,
  saveDocuments,
} from '@react-native-documents/picker';
import Share from 'react-native-share';
import { v4 as uuid } from 'uuid';
import { EXPORTS_FOLDER } from './leftovers';
import type { Delivery, SendFile, TextFile } from './types';

type FileLabel = Pick<TextFile, 'name' | 'mimeType'>;

// Android lets other apps read only from the cache folder.
const ROOT = `${CachesDirectoryPath}/${EXPORTS_FOLDER}`;

async function save(uri: string, file: FileLabel): Promise<Delivery> {
  try {
    const [{ error }] = await saveDocuments({
      sourceUris: [uri],
      fileName: file.name,
      mimeType: file.mimeType,
      copy: true,
    });
    if (error) {
      throw new Error(error);
    }
    return 'saved';
  } catch (error) {
    if (
      isErrorWithCode(error) &&
      error.code === errorCodes.OPERATION_CANCELED
    ) {
      return 'cancelled';
    }
    throw error;
  }
}

async function share(uri: string, file: FileLabel): Promise<Delivery> {
  const { success } = await Share.open({
    url: uri,
    type: file.mimeType,
    failOnCancel: false,
  });
  return success ? 'handedOver' : 'cancelled';
}

/** Has `write` fill a file in a folder of its own, so that no later export overwrites one that is being read. */
export async function stageFile(
  file: FileLabel,
  write: (path: string) => Promise<void>,
): Promise<SendFile> {
  const folder = `${ROOT}/${uuid()}`;
  // What cannot be removed now goes in the next sweep.
  const discard = (): Promise<void> => unlink(folder).catch(() => undefined);
  await mkdir(folder);
  try {
    await write(`${folder}/${file.name}`);
  } catch (error) {
    await discard();
    throw error;
  }
  const uri = `file://${encodeURI(folder)}/${encodeURIComponent(file.name)}`;
  // The app that a file is shared with may read it much later, so that one stays.
  return destination =>
    destination === 'save'
      ? save(uri, file).finally(discard)
      : share(uri, file);
}
