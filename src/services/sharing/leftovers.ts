import {
  CachesDirectoryPath,
  exists,
  readDir,
  TemporaryDirectoryPath,
  unlink,
} from '@dr.pogodin/react-native-fs';

// The temporary files that hold the user's data on a phone.
export const EXPORTS_FOLDER = 'exports';
export const SCAN_PREFIX = 'receipt-';
/** The picker puts its copy of a chosen file in a new folder of its own naming. */
export const PICKED_NAME = 'picked';

/** Removes what a share, or a job that was cut off, left behind. */
export async function sweepLeftovers(): Promise<void> {
  for (const { name, path } of await readDir(CachesDirectoryPath)) {
    if (
      name === EXPORTS_FOLDER ||
      name.startsWith(SCAN_PREFIX) ||
      (await exists(`${path}/${PICKED_NAME}`))
    ) {
      await unlink(path);
    }
  }
  // The PDF library writes here.
  for (const { name, path } of await readDir(TemporaryDirectoryPath)) {
    if (name.endsWith('.pdf')) {
      await unlink(path);
    }
  }
}
