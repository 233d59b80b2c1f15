/** A household's books, kept apart from the app: nothing here uses its code. */

export interface Movement {
  date: string;
  type: 'income' | 'expense' | 'transfer_out' | 'transfer_in';
  account: string;
  /** The key of a default category. A transfer has none. */
  category?: string;
  /** Signed, in cents or yen. */
  minor: number;
  note: string;
}

export const YEN_ACCOUNT = 'Yen';
const YEN_PER_EURO = 160;

const add = (amounts: number[]) => amounts.reduce((a, b) => a + b, 0);
const yenInCents = (yen: number) => Math.round((yen * 100) / YEN_PER_EURO);

export function money(minor: number, account?: string) {
  const isYen = account === YEN_ACCOUNT;
  return (isYen ? minor : minor / 100).toLocaleString('en-IE', {
    style: 'currency',
    currency: isYen ? 'JPY' : 'EUR',
  });
}

/** As it is typed, or written to a CSV. */
export function plain(minor: number, account?: string) {
  return account === YEN_ACCOUNT ? String(minor) : (minor / 100).toFixed(2);
}

/** A day of the month that is `index` months after January 2027. */
export function dayIn(index: number, day: number) {
  return new Date(Date.UTC(2027, index, day)).toISOString().slice(0, 10);
}

/** Budget months by their index. Each starts on payday, the 25th. */
export function monthsFrom(first: number, count = 1) {
  return Array.from({ length: count }, (_, at) => first + at);
}

export class Books {
  opening: Record<string, number> = {};
  movements: Movement[] = [];
  /** By month, then by category. */
  limits: Record<number, Record<string, number>> = {};

  balance(account: string) {
    const own = this.movements.filter(one => one.account === account);
    return this.opening[account] + add(own.map(one => one.minor));
  }

  netWorth() {
    return add(
      Object.keys(this.opening).map(name =>
        name === YEN_ACCOUNT
          ? yenInCents(this.balance(name))
          : this.balance(name),
      ),
    );
  }

  /** In cents, by category. */
  categories(type: 'income' | 'expense', months: number[]) {
    const within = this.movements.filter(
      ({ date, ...one }) =>
        one.type === type &&
        months.some(at => date >= dayIn(at, 25) && date < dayIn(at + 1, 25)),
    );
    const sumOf = (category: string, isYen: boolean) =>
      add(
        within
          .filter(one => one.category === category)
          .filter(one => (one.account === YEN_ACCOUNT) === isYen)
          .map(one => Math.abs(one.minor)),
      );
    return Object.fromEntries(
      within.map(({ category }) => [
        category,
        sumOf(category, false) + yenInCents(sumOf(category, true)),
      ]),
    ) as Record<string, number>;
  }

  total(type: 'income' | 'expense', months: number[]) {
    return add(Object.values(this.categories(type, months)));
  }

  /** A limit meets the spending of its own month only. */
  budgets(months: number[]) {
    const limited = months.flatMap(at => Object.keys(this.limits[at] ?? {}));
    return [...new Set(limited)].map(category => {
      const own = months.filter(at => this.limits[at]?.[category]);
      return {
        category,
        limit: add(own.map(at => this.limits[at][category])),
        spent: this.categories('expense', own)[category] ?? 0,
      };
    });
  }
}
