import type { ReceiptReader } from './types';

export const receiptReader: ReceiptReader = {
  async read(jpegBase64, locale) {
    const { readWithTesseract } = await import('./tesseract.web');
    return readWithTesseract(jpegBase64, locale);
  },
};
