export default [
  `CREATE TABLE timers (
    kind TEXT PRIMARY KEY,
    phases_json TEXT NOT NULL,
    split_times_json TEXT NOT NULL,
    elapsed_ms INTEGER NOT NULL,
    resumed_at INTEGER
  ) STRICT`,
  'CREATE TABLE pomodoro_rounds (ended_at INTEGER PRIMARY KEY, duration_ms INTEGER NOT NULL) STRICT',
  `CREATE TABLE alarms (
    id TEXT PRIMARY KEY,
    hour INTEGER NOT NULL CHECK (hour BETWEEN 0 AND 23),
    minute INTEGER NOT NULL CHECK (minute BETWEEN 0 AND 59),
    label TEXT NOT NULL,
    weekdays_json TEXT NOT NULL,
    snooze_minutes INTEGER NOT NULL,
    is_enabled INTEGER NOT NULL,
    enabled_at INTEGER NOT NULL,
    first_date TEXT NOT NULL,
    snoozed_until INTEGER,
    silenced_at INTEGER
  ) STRICT`,
  'CREATE TABLE scheduled_alarms (id TEXT PRIMARY KEY, time INTEGER NOT NULL) STRICT',
];
