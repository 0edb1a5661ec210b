import type { Database, SqlExecutor } from '../../../shared/database';
import { generateId } from '../../../shared/lib';
import type { BudgetEntry } from './budgetEntry';
import { getMonthRange, type MonthRange } from './months';

export type NewCategory = Pick<BudgetEntry, 'month' | 'type' | 'category'>;

export interface BudgetMonth {
  entries: BudgetEntry[];
  /** The latest earlier month that has entries. */
  previousMonth: string | null;
}

export interface MonthCopy {
  sourceMonth: string;
  targetMonth: string;
  includesAmounts: boolean;
}

/** Ordered by month, with income before expenses. */
export function listEntries(database: SqlExecutor, range: MonthRange): Promise<BudgetEntry[]> {
  return database.query<BudgetEntry>(
    `SELECT id, month, type, category, amount, position FROM budget_entries
     WHERE month BETWEEN ? AND ? ORDER BY month, type, position, category`,
    [range.firstMonth, range.lastMonth],
  );
}

export async function loadMonth(database: SqlExecutor, month: string): Promise<BudgetMonth> {
  const entries = await listEntries(database, getMonthRange(month));
  const previousRow = await database.queryFirst<{ month: string }>(
    'SELECT month FROM budget_entries WHERE month < ? ORDER BY month DESC LIMIT 1',
    [month],
  );
  return { entries, previousMonth: previousRow?.month ?? null };
}

export function insertEntry(database: SqlExecutor, entry: BudgetEntry): Promise<void> {
  return database.execute(
    `INSERT INTO budget_entries (id, month, type, category, amount, position)
     VALUES (?, ?, ?, ?, ?, ?)`,
    [entry.id, entry.month, entry.type, entry.category, entry.amount, entry.position],
  );
}

/** Adds a row without an amount at the end of its month, unless that category is already there. */
export function addCategory(database: SqlExecutor, newCategory: NewCategory): Promise<void> {
  const { month, type, category } = newCategory;
  return database.execute(
    `INSERT INTO budget_entries (id, month, type, category, amount, position)
     SELECT ?, ?, ?, ?, 0, coalesce(max(position) + 1, 0) FROM budget_entries WHERE month = ?
     ON CONFLICT (month, type, category) DO NOTHING`,
    [generateId(), month, type, category, month],
  );
}

export function saveAmount(database: SqlExecutor, id: string, amount: number): Promise<void> {
  return database.execute('UPDATE budget_entries SET amount = ? WHERE id = ?', [amount, id]);
}

export function renameCategory(database: SqlExecutor, id: string, category: string): Promise<void> {
  return database.execute('UPDATE budget_entries SET category = ? WHERE id = ?', [category, id]);
}

/** Returns the row as it was stored, for `insertEntry` to restore, or null if there was none. */
export function deleteEntry(database: SqlExecutor, id: string): Promise<BudgetEntry | null> {
  return database.queryFirst<BudgetEntry>('DELETE FROM budget_entries WHERE id = ? RETURNING *', [
    id,
  ]);
}

/** Does nothing if `copy.targetMonth` already has entries. */
export function copyMonth(database: Database, copy: MonthCopy): Promise<void> {
  const { sourceMonth, targetMonth, includesAmounts } = copy;
  return database.runTransaction(async transaction => {
    if ((await listEntries(transaction, getMonthRange(targetMonth))).length > 0) return;
    for (const entry of await listEntries(transaction, getMonthRange(sourceMonth))) {
      const amount = includesAmounts ? entry.amount : 0;
      await insertEntry(transaction, { ...entry, id: generateId(), month: targetMonth, amount });
    }
  });
}
