import { MAX_MONTH_ENTRY_COUNT } from '../../../src/pages/budget/model/budgetEntry';
import { addCategory } from '../../../src/pages/budget/model/budgetRepository';
import { formatMonthKey, shiftMonth } from '../../../src/pages/budget/model/months';
import type { Services } from '../../../src/shared/services';
import type { DataStore } from '../../../src/shared/storage';

/** Gives the next month as many categories as a month can hold. */
export default function addFullBudgetMonth({ clock }: Services, store: DataStore): Promise<void> {
  const month = shiftMonth(formatMonthKey(clock.getTime()), 1);
  return store.database.runTransaction(async transaction => {
    for (let number = 1; number <= MAX_MONTH_ENTRY_COUNT; number++) {
      await addCategory(transaction, { month, type: 'out', category: `Expense ${number}` });
    }
  });
}
