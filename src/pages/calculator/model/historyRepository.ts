import { z } from 'zod';
import type { Database, RowRange, SqlExecutor } from '../../../shared/database';
import { resultSchema, tokensSchema } from './calculatorSettings';
import { ANGLE_UNITS } from './tokens';

export const MAX_HISTORY_LENGTH = 1000;

const calculationSchema = z.object({
  tokens: tokensSchema,
  angleUnit: z.enum(ANGLE_UNITS),
  result: resultSchema,
});

export type Calculation = z.infer<typeof calculationSchema>;

export interface HistoryEntry extends Calculation {
  id: number;
  createdAt: number;
}

/** Adds `calculation`, and deletes the entries beyond `MAX_HISTORY_LENGTH`. */
export function addHistoryEntry(
  database: Database,
  calculation: Calculation,
  createdAt: number,
): Promise<void> {
  return database.runTransaction(async transaction => {
    await transaction.execute(
      'INSERT INTO calculations (calculation_json, created_at) VALUES (?, ?)',
      [JSON.stringify(calculation), createdAt],
    );
    await transaction.execute('DELETE FROM calculations WHERE id <= last_insert_rowid() - ?', [
      MAX_HISTORY_LENGTH,
    ]);
  });
}

/** Returns the newest entry first. */
export async function listHistory(database: SqlExecutor, range: RowRange): Promise<HistoryEntry[]> {
  const rows = await database.query<{ id: number; calculationJson: string; createdAt: number }>(
    `SELECT id, calculation_json AS calculationJson, created_at AS createdAt
     FROM calculations ORDER BY id DESC LIMIT ? OFFSET ?`,
    [range.limit, range.offset],
  );
  return rows.map(({ calculationJson, ...columns }) => ({
    ...columns,
    ...calculationSchema.parse(JSON.parse(calculationJson)),
  }));
}

export function clearHistory(database: SqlExecutor): Promise<void> {
  return database.execute('DELETE FROM calculations');
}
