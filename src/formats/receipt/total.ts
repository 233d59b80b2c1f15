import { amountFinderFor, type AmountFinder } from './amounts';
import * as words from './words';

type Role = 'final' | 'total' | 'subtotal' | 'payment' | 'change' | 'rounding';

interface Figure {
  role: Role;
  amount: number;
}

/** Tills round to the smallest coin, which moves a total by less than this many minor units. */
const ROUNDING_STEP = 10;

/** Splits "saving 0.00 total 77.20", or a total and its tax in brackets (内消費税), into one piece for each label. */
const NEXT_LABEL =
  /(?<=\d[.,]\d\d|(?:qty|items?) ?:? \d+) (?=[a-z]{4})|\((?=内)/;

function roleOf(label: string): Role | null {
  if (words.CHANGE.test(label)) return 'change';
  if (words.PART_OF_TOTAL.test(label)) return null;
  const including = words.INCLUDING.test(label);
  if (words.TAX.test(label) && !including) return null;
  if (words.FINAL_TOTAL.test(label)) return 'final';
  if (words.OTHER_SUM.test(label.replace(words.ITEM_COUNT, '')) && !including)
    return null;
  if (words.SUBTOTAL.test(label)) return 'subtotal';
  if (words.PAYMENT.test(label)) return 'payment';
  if (words.TOTAL.test(label)) return 'total';
  return words.ROUNDING.test(label) ? 'rounding' : null;
}

/**
 * Drops the tips that a bill only offers: rows with a percentage that name a tip,
 * or are listed under a row that does. A tip that was paid has its total on another row.
 */
function withoutTipOffers(rows: readonly string[]): string[] {
  let isAboutTips = false;
  return rows.filter(row => {
    const isOption =
      /\d ?%/.test(row) && !words.INCLUDING.test(row) && !words.TAX.test(row);
    isAboutTips = words.TIP.test(row) || (isAboutTips && isOption);
    return !(isAboutTips && isOption);
  });
}

function figuresIn(rows: readonly string[], amountsIn: AmountFinder): Figure[] {
  const pieces = rows.flatMap(row => row.split(NEXT_LABEL));
  return pieces.flatMap((piece, index) => {
    const role = roleOf(piece);
    if (!role) return [];
    // A label on its own may have its amount alone on the next row.
    const below = pieces[index + 1] ?? '';
    const own = amountsIn(piece);
    const isBare = !roleOf(below) && !/[a-z]{4}|[ぁ-鿿]{2}/.test(below);
    const amounts = own.length === 0 && isBare ? amountsIn(below) : own;
    const amount = Math.max(0, ...amounts);
    return amount > 0 ? [{ role, amount }] : [];
  });
}

function amountsAs(figures: readonly Figure[], ...roles: Role[]): number[] {
  return figures
    .filter(({ role }) => roles.includes(role))
    .map(({ amount }) => amount);
}

/** The largest total, unless a later row rounds it or names what is finally owed. */
function namedTotal(figures: readonly Figure[]): number | undefined {
  const finals = amountsAs(figures, 'final');
  const totals = finals.length > 0 ? finals : amountsAs(figures, 'total');
  const largest = Math.max(...totals);
  return amountsAs(figures, 'final', 'total', 'rounding')
    .filter(amount => Math.abs(amount - largest) < ROUNDING_STEP)
    .pop();
}

/**
 * Where the bill ends and paying begins. An item can look like a payment ("gift card"),
 * so a payment has to cover the sum above it or be followed by change.
 */
function paymentIndex(figures: readonly Figure[]): number {
  const index = figures.findIndex(({ role, amount }, at) => {
    if (role !== 'payment') return false;
    const above = figures.slice(0, at);
    const owed = amountsAs(above, 'final', 'total', 'subtotal').pop();
    return (
      amount > (owed ?? Infinity) - ROUNDING_STEP ||
      figures[at + 1]?.role === 'change'
    );
  });
  return index < 0 ? figures.length : index;
}

/** The total in folded rows, in minor units. */
export function findTotal(
  rows: readonly string[],
  currency: string,
): number | null {
  const figures = figuresIn(
    withoutTipOffers(rows),
    amountFinderFor(rows, currency),
  );
  // Below the payment come tax tables and loyalty balances, with totals of their own.
  const bill = figures.slice(0, paymentIndex(figures));
  const payment = figures.slice(bill.length);
  const [paid = 0] = amountsAs(payment, 'payment');
  const [change = 0] = amountsAs(payment, 'change');
  const settled = paid > change ? paid - change : undefined;
  const confirmed = amountsAs(bill, 'final', 'total').find(
    amount => change > 0 && amount === settled,
  );
  return (
    confirmed ??
    namedTotal(bill) ??
    settled ??
    amountsAs(bill, 'subtotal').pop() ??
    null
  );
}
