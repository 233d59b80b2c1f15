import { chooseInBrowser } from '../filePicker/chooseInBrowser.web';
import { JPEG_QUALITY, keptSize } from './photoSize';
import type { ReceiptCamera } from './types';

/** Redrawing also drops the photo's metadata, such as where it was taken. */
async function toScaledJpeg(file: File): Promise<string> {
  const picture = await createImageBitmap(file, {
    imageOrientation: 'from-image',
  });
  const canvas = Object.assign(
    document.createElement('canvas'),
    keptSize(picture),
  );
  const context = canvas.getContext('2d');
  if (!context) throw new Error('The browser refused a canvas');
  // JPEG would turn a transparent background black, like the print on it.
  context.fillStyle = 'white';
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(picture, 0, 0, canvas.width, canvas.height);
  picture.close();
  const url = canvas.toDataURL('image/jpeg', JPEG_QUALITY / 100);
  return url.slice(url.indexOf(',') + 1);
}

export const receiptCamera: ReceiptCamera = {
  async open() {
    // A phone's browser opens its camera for this; a computer's shows its files.
    const file = await chooseInBrowser({
      accept: 'image/*',
      capture: 'environment',
    });
    return file
      ? { kind: 'photo', jpegBase64: await toScaledJpeg(file) }
      : { kind: 'cancelled' };
  },
};
