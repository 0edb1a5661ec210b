/**
 * Returns the statements that create `<table>_search`, an FTS5 index of `table.search_text`, and
 * keep it current. `rowIdColumn` is the table's INTEGER PRIMARY KEY. Write the table with
 * `ON CONFLICT DO UPDATE`, because `INSERT OR REPLACE` fires no delete trigger.
 * Released migrations call this, so its output is frozen.
 */
export function buildSearchIndex(
  table: string,
  rowIdColumn: string,
  { hasLongText = false }: { hasLongText?: boolean } = {},
): string[] {
  // In long texts, a search for one or two letters would merge the rows of thousands of words.
  // In short ones, a prefix index would mostly slow down saving.
  const prefixOption = hasLongText ? ", prefix = '1 2'" : '';
  const index = `${table}_search`;
  const insertNewRow = `INSERT INTO ${index} (rowid, search_text)
    VALUES (new.${rowIdColumn}, new.search_text);`;
  const deleteOldRow = `INSERT INTO ${index} (${index}, rowid, search_text)
    VALUES ('delete', old.${rowIdColumn}, old.search_text);`;
  return [
    `CREATE VIRTUAL TABLE ${index} USING fts5 (
      search_text, content = '${table}', content_rowid = '${rowIdColumn}'${prefixOption}
    )`,
    // Without this option, a deleted row's words stay in the index until its segment is merged.
    `INSERT INTO ${index} (${index}, rank) VALUES ('secure-delete', 1)`,
    // A secure delete scans a page of every segment for each word. Small pages and few segments
    // keep that cost nearly constant as the table grows.
    `INSERT INTO ${index} (${index}, rank) VALUES ('pgsz', 256)`,
    `INSERT INTO ${index} (${index}, rank) VALUES ('automerge', 2)`,
    `CREATE TRIGGER ${index}_inserted AFTER INSERT ON ${table} BEGIN ${insertNewRow} END`,
    `CREATE TRIGGER ${index}_deleted AFTER DELETE ON ${table} BEGIN ${deleteOldRow} END`,
    `CREATE TRIGGER ${index}_updated AFTER UPDATE OF search_text ON ${table}
      WHEN old.search_text <> new.search_text BEGIN ${deleteOldRow} ${insertNewRow} END`,
  ];
}
