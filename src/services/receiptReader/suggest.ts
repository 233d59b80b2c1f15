import { parseReceipt } from '../../formats/receipt';
import type {
  ReceiptContext,
  ReceiptSuggestion,
} from '../../formats/receipt/types';
import type { ReceiptReader } from './types';

/** Null when the photo gives neither a total nor a date, and the user has to type both. */
export async function suggestFromPhoto(
  reader: ReceiptReader,
  jpegBase64: string,
  context: ReceiptContext,
): Promise<ReceiptSuggestion | null> {
  // Readers can report a photo without text as a failure, so the two are one case.
  const boxes = await reader.read(jpegBase64, context.locale).catch(() => []);
  const suggestion = parseReceipt(boxes, context);
  return suggestion.totalMinor === null && suggestion.date === null
    ? null
    : suggestion;
}
