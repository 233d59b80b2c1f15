import {
  CachesDirectoryPath,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import { SCAN_PREFIX } from '../sharing/leftovers';

let filesWritten = 0;

/** The phone's readers take a file, which exists only while they read it. */
export async function withPhotoFile<Result>(
  jpegBase64: string,
  read: (path: string) => Promise<Result>,
): Promise<Result> {
  const path = `${CachesDirectoryPath}/${SCAN_PREFIX}${filesWritten++}.jpg`;
  await writeFile(path, jpegBase64, 'base64');
  try {
    return await read(path);
  } finally {
    // A leftover temporary file is no reason to lose the scan.
    await unlink(path).catch(() => undefined);
  }
}
