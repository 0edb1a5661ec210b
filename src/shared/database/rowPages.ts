import { fromByteArray, toByteArray } from 'base64-js';
import chunk from 'lodash-es/chunk';
import { z } from 'zod';
import type { SqlRow, SqlValue } from '../services';
import type { SqlExecutor } from './database';
import { quoteIdentifier, type TableSchema } from './tableSchema';

const MAX_PAGE_ROW_COUNT = 1000;
/** A page ends with the row that reaches this size, so large rows do not raise memory use. */
const TARGET_PAGE_BYTES = 1024 * 1024;
/** SQLITE_MAX_VARIABLE_NUMBER. */
const MAX_PARAMETER_COUNT = 32_766;

const jsonValueSchema = z.union([
  z.string(),
  z.number(),
  z.null(),
  z.object({ base64: z.string() }),
]);

export const rowPageSchema = z.object({
  tableName: z.string(),
  columnNames: z.array(z.string()),
  rows: z.array(z.array(jsonValueSchema)),
});

/** Consecutive rows of one table, as JSON values. */
export type RowPage = z.infer<typeof rowPageSchema>;
type JsonValue = z.infer<typeof jsonValueSchema>;

/** A row page does not match the schema that it is loaded into. */
export class InvalidRowPageError extends Error {}

function encodeValue(value: SqlValue): JsonValue {
  return value instanceof Uint8Array ? { base64: fromByteArray(value) } : value;
}

function decodeValue(value: JsonValue): SqlValue {
  return typeof value === 'object' && value !== null ? toByteArray(value.base64) : value;
}

function buildPlaceholders(values: unknown[]): string {
  return `(${values.map(() => '?').join(', ')})`;
}

function countRowsWithinTarget(rows: { sizeBytes: number }[]): number {
  let pageBytes = 0;
  let rowCount = 0;
  while (rowCount < rows.length && pageBytes < TARGET_PAGE_BYTES) {
    pageBytes += rows[rowCount++].sizeBytes;
  }
  return rowCount;
}

/** Pages by key, because an OFFSET would make reading a long table quadratic. */
async function readRowsAfter(
  database: SqlExecutor,
  { name, columnNames, keyColumnNames }: TableSchema,
  previousRow?: SqlRow,
): Promise<SqlRow[]> {
  const keyList = keyColumnNames.map(quoteIdentifier).join(', ');
  const keyValues = previousRow ? keyColumnNames.map(column => previousRow[column]) : [];
  const condition = previousRow ? `WHERE (${keyList}) > ${buildPlaceholders(keyValues)}` : '';
  const clauses = `FROM ${quoteIdentifier(name)} ${condition} ORDER BY ${keyList} LIMIT ?`;

  const sizeTerms = columnNames.map(
    column => `ifnull(octet_length(${quoteIdentifier(column)}), 0)`,
  );
  const sizes = await database.query<{ sizeBytes: number }>(
    `SELECT ${sizeTerms.join(' + ')} AS sizeBytes ${clauses}`,
    [...keyValues, MAX_PAGE_ROW_COUNT],
  );
  if (sizes.length === 0) return [];

  // Without its alias, SQLite would name `rowid` after an INTEGER PRIMARY KEY column.
  const selectList = keyColumnNames.includes('rowid') ? 'rowid AS rowid, *' : '*';
  return database.query(`SELECT ${selectList} ${clauses}`, [
    ...keyValues,
    countRowsWithinTarget(sizes),
  ]);
}

/** Passes every row of `table` to `handlePage`, in storage order. */
export async function readRowPages(
  database: SqlExecutor,
  table: TableSchema,
  handlePage: (page: RowPage) => Promise<void>,
): Promise<void> {
  const { name: tableName, columnNames } = table;
  let rows = await readRowsAfter(database, table);
  while (rows.length > 0) {
    const encodedRows = rows.map(row => columnNames.map(column => encodeValue(row[column])));
    await handlePage({ tableName, columnNames, rows: encodedRows });
    rows = await readRowsAfter(database, table, rows.at(-1));
  }
}

/** Rejects with `InvalidRowPageError` unless `page` has exactly the columns of one of `tables`. */
export async function insertRowPage(
  database: SqlExecutor,
  tables: TableSchema[],
  { tableName, columnNames, rows }: RowPage,
): Promise<void> {
  const table = tables.find(candidate => candidate.name === tableName);
  if (JSON.stringify(columnNames) !== JSON.stringify(table?.columnNames)) {
    throw new InvalidRowPageError(`tableName ${tableName} has no columnNames ${columnNames}`);
  }
  if (rows.some(row => row.length !== columnNames.length)) {
    throw new InvalidRowPageError(`A row of tableName ${tableName} has the wrong value count`);
  }
  for (const batch of chunk(rows, Math.floor(MAX_PARAMETER_COUNT / columnNames.length))) {
    await database.execute(
      `INSERT INTO ${quoteIdentifier(tableName)} VALUES ${batch.map(buildPlaceholders).join(', ')}`,
      batch.flat().map(decodeValue),
    );
  }
}
