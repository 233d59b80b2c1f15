import type { Fee } from './fees';
import { findById, type Ledger } from './ledger';
import type { Category } from './schema';
import { foldText } from './text';

/** That of the default category, so it is found again after a rename and follows the language. */
const FEES_CATEGORY_ID = 'default-fees';

/** A fee as a form holds it. Without a category it goes to "Fees". */
export interface FeeChoice {
  amountMinor: number;
  categoryId: string | null;
}

export interface FeeNames {
  /** "Fees" in the user's language. */
  own: string;
  /** The same in every language that the app speaks. */
  known: readonly string[];
}

/** The category that fees go to unless the user chooses another. It may not be stored yet. */
export function feesCategoryOf(ledger: Ledger, names: FeeNames): Category {
  const known = new Set(names.known.map(foldText));
  const matches = ledger.categories.filter(
    ({ id, kind, name }) =>
      kind === 'expense' &&
      (id.startsWith(FEES_CATEGORY_ID) || known.has(foldText(name))),
  );
  const stored = matches.find(({ archived }) => !archived) ?? matches[0];
  if (stored) {
    return stored.archived ? { ...stored, archived: false } : stored;
  }
  let id = FEES_CATEGORY_ID;
  // The user may have turned an earlier one into an income category.
  while (findById(ledger.categories, id)) {
    id += '-2';
  }
  return {
    id,
    name: names.own,
    kind: 'expense',
    icon: 'receipt-outline',
    colour: '#F59E0B',
    archived: false,
  };
}

/** Gives a fee its category, with the categories that have to be added in the same commit. */
export function settleFee(
  ledger: Ledger,
  choice: FeeChoice | null,
  names: FeeNames,
): { fee: Fee | null; categories: Category[] } {
  if (!choice) {
    return { fee: null, categories: [] };
  }
  const { amountMinor, categoryId } = choice;
  if (categoryId !== null) {
    return { fee: { amountMinor, categoryId }, categories: [] };
  }
  const category = feesCategoryOf(ledger, names);
  return {
    fee: { amountMinor, categoryId: category.id },
    categories: ledger.categories.includes(category) ? [] : [category],
  };
}
