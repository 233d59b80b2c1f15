import { findById } from '../../ledger/ledger';
import type { Category, CategoryKind } from '../../ledger/schema';
import { i18n } from '../../locales';
import { swatches } from '../../theme';

const DEFAULTS = [
  ['groceries', 'expense', 'basket', 'green'],
  ['eatingOut', 'expense', 'restaurant', 'orange'],
  ['housing', 'expense', 'home', 'indigo'],
  ['transport', 'expense', 'bus', 'blue'],
  ['bills', 'expense', 'flash', 'violet'],
  ['shopping', 'expense', 'bag-handle', 'pink'],
  ['health', 'expense', 'medkit', 'red'],
  ['leisure', 'expense', 'film', 'lime'],
  ['travel', 'expense', 'airplane', 'cyan'],
  ['fees', 'expense', 'receipt', 'amber'],
  ['otherExpense', 'expense', 'ellipsis-horizontal', 'teal'],
  ['salary', 'income', 'briefcase', 'green'],
  ['sideWork', 'income', 'laptop', 'blue'],
  ['gifts', 'income', 'gift', 'pink'],
  ['otherIncome', 'income', 'cash', 'amber'],
] as const satisfies [string, CategoryKind, string, keyof typeof swatches][];

export function defaultCategories(language: string): Category[] {
  const t = i18n.getFixedT(language);
  return DEFAULTS.map(([key, kind, icon, swatch]) => ({
    id: `default-${key}`,
    name: t(`categories.defaults.${key}`),
    kind,
    icon: `${icon}-outline`,
    colour: swatches[swatch],
    archived: false,
  }));
}

/** The default categories that the user has not renamed, with their names in another language. */
export function translatedDefaults(
  categories: readonly Category[],
  from: string,
  to: string,
): Category[] {
  const [before, after] = [defaultCategories(from), defaultCategories(to)];
  return categories.flatMap(category => {
    const name = findById(after, category.id)?.name;
    return name && findById(before, category.id)?.name === category.name
      ? [{ ...category, name }]
      : [];
  });
}
