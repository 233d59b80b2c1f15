import TextRecognition, {
  TextRecognitionScript,
  type TextLine,
} from '@react-native-ml-kit/text-recognition';
import type { TextBox } from '../../formats/receipt/types';
import { withPhotoFile } from './photoFile';
import { expectsJapanese } from './script';
import type { ReceiptReader } from './types';

function toBoxes({ text, frame }: TextLine): TextBox[] {
  if (!frame) return [];
  const { left, top, width, height } = frame;
  return [{ text, x: left, y: top, width, height }];
}

export const receiptReader: ReceiptReader = {
  async read(jpegBase64, locale) {
    const script = expectsJapanese(locale)
      ? TextRecognitionScript.JAPANESE
      : TextRecognitionScript.LATIN;
    const { blocks } = await withPhotoFile(jpegBase64, path =>
      TextRecognition.recognize(`file://${path}`, script),
    );
    return blocks.flatMap(block => block.lines).flatMap(toBoxes);
  },
};
