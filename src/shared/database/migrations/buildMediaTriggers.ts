/**
 * Returns triggers that queue the file named by `table.column` for deletion, in the transaction
 * that removes the last reference to it. Released migrations call this, so its output is frozen.
 */
export function buildMediaTriggers(table: string, column: string): string[] {
  const body = `WHEN old.${column} IS NOT NULL
      AND NOT EXISTS (SELECT 1 FROM ${table} WHERE ${column} = old.${column})
    BEGIN INSERT INTO obsolete_media (path) VALUES (old.${column}); END`;
  return [
    `CREATE INDEX ${table}_by_${column} ON ${table} (${column})`,
    `CREATE TRIGGER ${table}_${column}_deleted AFTER DELETE ON ${table} ${body}`,
    `CREATE TRIGGER ${table}_${column}_replaced AFTER UPDATE OF ${column} ON ${table} ${body}`,
  ];
}
