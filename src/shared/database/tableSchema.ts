import type { SqlExecutor } from './database';

export interface TableSchema {
  name: string;
  columnNames: string[];
  /** The columns by which the table is stored: its rowid, or else its primary key. */
  keyColumnNames: string[];
}

export function quoteIdentifier(identifier: string): string {
  return `"${identifier.replaceAll('"', '""')}"`;
}

/** Lists the ordinary tables, without SQLite's own and those of search indexes. */
export async function listTables(database: SqlExecutor): Promise<TableSchema[]> {
  const rows = await database.query<{
    name: string;
    isWithoutRowid: number;
    columnsJson: string;
    primaryKeyJson: string;
  }>(
    `SELECT tables.name, tables.wr AS isWithoutRowid,
       json_group_array(columns.name ORDER BY columns.cid) AS columnsJson,
       json_group_array(columns.name ORDER BY columns.pk) FILTER (WHERE columns.pk > 0)
         AS primaryKeyJson
     FROM pragma_table_list AS tables, pragma_table_info(tables.name) AS columns
     WHERE tables.schema = 'main' AND tables.type = 'table' AND tables.name NOT GLOB 'sqlite_*'
     GROUP BY tables.name ORDER BY tables.name`,
  );
  return rows.map(row => ({
    name: row.name,
    columnNames: JSON.parse(row.columnsJson),
    keyColumnNames: row.isWithoutRowid ? JSON.parse(row.primaryKeyJson) : ['rowid'],
  }));
}

export async function rebuildSearchIndexes(database: SqlExecutor): Promise<void> {
  const tables = await database.query<{ name: string }>(
    "SELECT name FROM pragma_table_list WHERE type = 'virtual' AND name GLOB '*_search'",
  );
  for (const table of tables) {
    const identifier = quoteIdentifier(table.name);
    await database.execute(`INSERT INTO ${identifier} (${identifier}) VALUES ('rebuild')`);
  }
}
