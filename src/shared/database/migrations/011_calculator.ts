export default [
  `CREATE TABLE calculations (
    id INTEGER PRIMARY KEY,
    calculation_json TEXT NOT NULL,
    created_at INTEGER NOT NULL
  ) STRICT`,
];
