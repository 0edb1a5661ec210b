export default [
  `CREATE TABLE budget_entries (
    id TEXT PRIMARY KEY,
    month TEXT NOT NULL,
    type TEXT NOT NULL CHECK (type IN ('in', 'out')),
    category TEXT NOT NULL,
    amount INTEGER NOT NULL CHECK (amount >= 0),
    position INTEGER NOT NULL,
    UNIQUE (month, type, category)
  ) STRICT`,
];
