import sumBy from 'lodash-es/sumBy';

export const ENTRY_TYPES = ['in', 'out'] as const;
export type EntryType = (typeof ENTRY_TYPES)[number];

export const MAX_MONTH_ENTRY_COUNT = 200;
export const MAX_CATEGORY_LENGTH = 80;

export interface BudgetEntry {
  id: string;
  /** `YYYY-MM`. */
  month: string;
  type: EntryType;
  category: string;
  /** In minor units, which are hundredths in every currency. */
  amount: number;
  /** Orders the rows of one month. */
  position: number;
}

export type Totals = Record<EntryType | 'balance', number>;

export interface MonthTotals extends Totals {
  month: string;
}

type CategoryTotal = Pick<BudgetEntry, 'category' | 'amount'>;

export function computeTotals(entries: BudgetEntry[]): Totals {
  const [income, expense] = ENTRY_TYPES.map(type =>
    sumBy(entries, entry => (entry.type === type ? entry.amount : 0)),
  );
  return { in: income, out: expense, balance: income - expense };
}

export function sumByMonth(entries: BudgetEntry[], months: string[]): MonthTotals[] {
  return months.map(month => ({
    month,
    ...computeTotals(entries.filter(entry => entry.month === month)),
  }));
}

/** Returns `amount` as a fraction of `total`, or 0 if `total` is 0. */
export function computeShare(amount: number, total: number): number {
  return total === 0 ? 0 : amount / total;
}

/** Names that differ only in case or Unicode composition are one category. */
export function getCategoryKey(category: string): string {
  return category.normalize('NFC').toLowerCase();
}

/** Returns the total of each category of `type`, largest first. */
export function sumByCategory(entries: BudgetEntry[], type: EntryType): CategoryTotal[] {
  const totalsByKey = new Map<string, CategoryTotal>();
  for (const { category, amount } of entries.filter(entry => entry.type === type)) {
    const key = getCategoryKey(category);
    totalsByKey.set(key, { category, amount: amount + (totalsByKey.get(key)?.amount ?? 0) });
  }
  return [...totalsByKey.values()].sort((first, second) => second.amount - first.amount);
}
