export default [
  `CREATE TABLE cycle_days (
    date TEXT PRIMARY KEY,
    flow TEXT NOT NULL CHECK (flow IN ('none', 'light', 'medium', 'heavy')),
    symptoms_json TEXT NOT NULL CHECK (json_type(symptoms_json) = 'array'),
    mood INTEGER CHECK (mood BETWEEN 1 AND 5),
    pill INTEGER NOT NULL,
    preg_test TEXT CHECK (preg_test IN ('pos', 'neg')),
    temp_c REAL CHECK (temp_c BETWEEN 34 AND 42),
    weight_kg REAL CHECK (weight_kg BETWEEN 20 AND 300),
    note TEXT NOT NULL
  ) STRICT`,
  "CREATE INDEX cycle_days_with_flow ON cycle_days (date) WHERE flow <> 'none'",
];
