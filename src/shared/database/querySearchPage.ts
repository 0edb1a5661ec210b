import type { RowRange, SqlExecutor } from './database';
import { buildSearchCondition } from './fullTextSearch';

/** SQL fragments. They must hold no user input. */
interface ListQuery {
  table: string;
  columns: string;
  orderBy: string;
}

/** Returns a range of the rows that match `searchText`, or of all rows if it is empty. */
export function querySearchPage<Row>(
  database: SqlExecutor,
  { table, columns, orderBy }: ListQuery,
  searchText: string,
  { limit, offset }: RowRange,
): Promise<Row[]> {
  const condition = buildSearchCondition(table, searchText);
  // The range is selected first, so that `columns` are read only for the rows that are returned.
  return database.query<Row>(
    `SELECT ${columns} FROM ${table} WHERE rowid IN (
      SELECT rowid FROM ${table} WHERE ${condition.sql} ORDER BY ${orderBy} LIMIT ? OFFSET ?
    ) ORDER BY ${orderBy}`,
    [...condition.parameters, limit, offset],
  );
}
