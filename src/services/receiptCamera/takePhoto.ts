import { readFile, unlink } from '@dr.pogodin/react-native-fs';
import type { Image } from 'react-native-nitro-image';
import type { CameraPhotoOutput } from 'react-native-vision-camera';
import { JPEG_QUALITY, keptSize } from './photoSize';

/** Captured in memory, because that way the camera library turns the picture upright. */
async function captureImage(output: CameraPhotoOutput): Promise<Image> {
  const photo = await output.capturePhoto({}, {});
  try {
    return await photo.toImageAsync();
  } finally {
    // Android lends out only a few buffers, and stalls until they come back.
    photo.dispose();
  }
}

/** Resolves with a scaled-down JPEG in base64, and leaves no file behind. */
export async function takePhoto(output: CameraPhotoOutput): Promise<string> {
  const image = await captureImage(output);
  const { width, height } = keptSize(image);
  const scaled = await image.resizeAsync(width, height);
  // By way of a file, so that native code does the base64.
  const path = await scaled.saveToTemporaryFileAsync('jpg', JPEG_QUALITY);
  try {
    return await readFile(path, 'base64');
  } finally {
    // A leftover temporary file is no reason to lose the scan.
    await unlink(path).catch(() => undefined);
  }
}
