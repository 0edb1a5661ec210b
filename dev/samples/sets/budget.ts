import { insertEntry, loadMonth } from '../../../src/pages/budget/model/budgetRepository';
import { formatMonthKey, shiftMonth } from '../../../src/pages/budget/model/months';
import { generateId } from '../../../src/shared/lib';
import type { Services } from '../../../src/shared/services';
import type { DataStore } from '../../../src/shared/storage';

const MONTH_COUNT = 24;

/** Each category's `amounts` repeat, from the current month backwards. */
const CATEGORIES = [
  {
    type: 'in',
    category: 'Salary',
    amounts: [285000, 342000, 285000, 285000, 301500, 285000, 285000],
  },
  { type: 'out', category: 'Rent', amounts: [110000] },
  { type: 'out', category: 'Groceries', amounts: [31240, 52815, 38760, 41105, 36420] },
  { type: 'out', category: 'Transport', amounts: [9600, 48450, 12840, 9600, 9600, 114300] },
  { type: 'out', category: 'Coffee', amounts: [1840, 4260, 3515] },
  { type: 'out', category: 'Power', amounts: [9950, 11820, 8735, 7410] },
] as const;

export default function addBudgetSamples({ clock }: Services, store: DataStore): Promise<void> {
  return store.database.runTransaction(async transaction => {
    for (let ageMonths = 0; ageMonths < MONTH_COUNT; ageMonths++) {
      const month = shiftMonth(formatMonthKey(clock.getTime()), -ageMonths);
      if ((await loadMonth(transaction, month)).entries.length > 0) continue;
      for (const [position, { amounts, ...category }] of CATEGORIES.entries()) {
        const amount = amounts[ageMonths % amounts.length];
        await insertEntry(transaction, { ...category, id: generateId(), month, amount, position });
      }
    }
  });
}
