import pLimit from 'p-limit';
import type { SqliteConnection, SqlValue } from '../services';

/** A database or an open transaction. Repository functions accept either. */
export interface SqlExecutor {
  /** `Row` must describe the columns that `sql` selects. */
  query<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
  /** Returns the first row, or null if there is none. */
  queryFirst<Row>(sql: string, parameters?: SqlValue[]): Promise<Row | null>;
  execute(sql: string, parameters?: SqlValue[]): Promise<void>;
}

export interface Database extends SqlExecutor {
  /**
   * Commits if `operation` resolves, and rolls back if it rejects. `operation` must use only
   * `transaction`: a call on the database would wait for the transaction to end, and deadlock.
   */
  runTransaction<Result>(operation: (transaction: SqlExecutor) => Promise<Result>): Promise<Result>;
  close(): Promise<void>;
}

/** A range of rows, for `LIMIT ? OFFSET ?`. */
export interface RowRange {
  limit: number;
  offset: number;
}

/** SQLite reads a negative limit as no limit. */
export const ALL_ROWS: RowRange = { limit: -1, offset: 0 };

type StatementRunner = SqliteConnection['execute'];

function createExecutor(runStatement: StatementRunner): SqlExecutor {
  async function query<Row>(sql: string, parameters: SqlValue[] = []): Promise<Row[]> {
    // The type checker cannot read SQL. Repository tests check each `Row` against real SQLite.
    return (await runStatement(sql, parameters)) as Row[];
  }

  return {
    query,
    queryFirst: async <Row>(sql: string, parameters?: SqlValue[]) =>
      (await query<Row>(sql, parameters)).at(0) ?? null,
    async execute(sql, parameters = []) {
      await runStatement(sql, parameters);
    },
  };
}

async function rollBackTransaction(transaction: SqlExecutor): Promise<void> {
  try {
    await transaction.execute('ROLLBACK');
  } catch (error) {
    // SQLite rolls back by itself after some failures, such as a full disk.
    if (!String(error).includes('no transaction is active')) throw error;
  }
}

/** Queues all work on `connection`, so that no statement lands in another caller's transaction. */
export async function createDatabase(connection: SqliteConnection): Promise<Database> {
  const enqueue = pLimit(1);
  const transaction = createExecutor((sql, parameters) => connection.execute(sql, parameters));
  await transaction.execute('PRAGMA foreign_keys = ON');
  await transaction.execute('PRAGMA secure_delete = ON');
  await transaction.execute('PRAGMA temp_store = MEMORY');

  return {
    ...createExecutor((sql, parameters) => enqueue(() => connection.execute(sql, parameters))),
    runTransaction: operation =>
      enqueue(async () => {
        await transaction.execute('BEGIN IMMEDIATE');
        try {
          const result = await operation(transaction);
          await transaction.execute('COMMIT');
          return result;
        } catch (error) {
          await rollBackTransaction(transaction);
          throw error;
        }
      }),
    close: () => enqueue(() => connection.close()),
  };
}
