export default [
  `CREATE TABLE workouts (
    id TEXT PRIMARY KEY,
    kind TEXT NOT NULL CHECK (kind IN ('strength', 'run', 'cycling')),
    status TEXT NOT NULL CHECK (status IN ('active', 'finished')),
    name TEXT NOT NULL,
    note TEXT NOT NULL,
    date TEXT NOT NULL,
    started_at INTEGER NOT NULL,
    duration_ms INTEGER NOT NULL,
    distance_meters REAL NOT NULL,
    resumed_at INTEGER,
    last_activity_at INTEGER,
    rest_ends_at INTEGER
  ) STRICT`,
  'CREATE INDEX workouts_by_date ON workouts (status, date, started_at)',
  // At most one strength session and one recording are active at a time.
  "CREATE UNIQUE INDEX active_workouts ON workouts (kind = 'strength') WHERE status = 'active'",
  `CREATE TABLE route_points (
    id INTEGER PRIMARY KEY,
    workout_id TEXT NOT NULL REFERENCES workouts (id) ON DELETE CASCADE,
    segment_index INTEGER NOT NULL,
    latitude REAL NOT NULL,
    longitude REAL NOT NULL,
    time INTEGER NOT NULL,
    elapsed_ms INTEGER NOT NULL,
    distance_meters REAL NOT NULL
  ) STRICT`,
  'CREATE INDEX route_points_by_workout ON route_points (workout_id)',
  // The outline and splits of a route up to last_point_id, so that opening it reads no earlier point.
  `CREATE TABLE route_snapshots (
    workout_id TEXT PRIMARY KEY REFERENCES workouts (id) ON DELETE CASCADE,
    last_point_id INTEGER NOT NULL,
    route_json TEXT NOT NULL
  ) STRICT`,
  `CREATE TABLE custom_exercises (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    is_archived INTEGER NOT NULL
  ) STRICT`,
  // exercise_id names a built-in exercise or a row of custom_exercises.
  `CREATE TABLE workout_sets (
    id TEXT PRIMARY KEY,
    workout_id TEXT NOT NULL REFERENCES workouts (id) ON DELETE CASCADE,
    exercise_id TEXT NOT NULL,
    exercise_index INTEGER NOT NULL,
    set_index INTEGER NOT NULL,
    weight_kg REAL NOT NULL CHECK (weight_kg >= 0),
    rep_count INTEGER NOT NULL CHECK (rep_count > 0),
    is_done INTEGER NOT NULL
  ) STRICT`,
  'CREATE INDEX workout_sets_by_workout ON workout_sets (workout_id, exercise_id)',
  'CREATE INDEX workout_sets_by_weight ON workout_sets (exercise_id, weight_kg, rep_count)',
];
