export type SqlValue = string | number | Uint8Array | null;

export type SqlRow = Record<string, SqlValue>;

export interface SqliteConnection {
  /** Runs one statement. Rejects with `DiskFullError` when SQLite reports SQLITE_FULL. */
  execute(sql: string, parameters: SqlValue[]): Promise<SqlRow[]>;
  close(): Promise<void>;
}

export interface Sqlite {
  /** Opens or creates the database file at the absolute `path`. Its directory must exist. */
  openFile(path: string): Promise<SqliteConnection>;
  /** Each call gives a separate, empty database. */
  openInMemory(): Promise<SqliteConnection>;
}
