import type { TextBox } from '../../formats/receipt/types';

/** Recognises text on the device. The photo is never sent anywhere. */
export interface ReceiptReader {
  /**
   * The lines of text in an upright JPEG, in no order. With no text it may
   * resolve with none or reject. The locale chooses the script to look for.
   */
  read(jpegBase64: string, locale: string): Promise<TextBox[]>;
}
