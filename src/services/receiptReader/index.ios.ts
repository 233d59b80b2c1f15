import { VisionText } from '../../../modules/device-support';
import { withPhotoFile } from './photoFile';
import type { ReceiptReader } from './types';

/** Uses the system's Vision framework, because ML Kit sends usage analytics on iOS. */
export const receiptReader: ReceiptReader = {
  read: jpegBase64 =>
    withPhotoFile(jpegBase64, path => {
      if (!VisionText) throw new Error('Vision text recognition is not linked');
      return VisionText.recogniseText(path);
    }),
};
