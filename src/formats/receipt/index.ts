import { foldText } from '../../ledger/text';
import { findDate } from './date';
import { rebuildRows } from './rows';
import { findTotal } from './total';
import type { ReceiptContext, ReceiptSuggestion, TextBox } from './types';

/** Japanese tills space their words out (合 計). */
function tidy(row: string): string {
  return foldText(row)
    .replace(/\s+/g, ' ')
    .replace(/([ぁ-鿿]) (?=[ぁ-鿿])/g, '$1');
}

/** Suggests the total and the date of a receipt from its recognised text. */
export function parseReceipt(
  boxes: readonly TextBox[],
  context: ReceiptContext,
): ReceiptSuggestion {
  const rows = rebuildRows(boxes).map(tidy);
  return {
    totalMinor: findTotal(rows, context.currency),
    date: findDate(rows, context),
  };
}
