import type { RowRange, SqlExecutor } from '../../../shared/database';
import type { Workout, WorkoutFilter, WorkoutKind } from './workout';

export interface WorkoutSummary extends Workout {
  /** Of completed sets, as is `volumeKg`. */
  setCount: number;
  volumeKg: number;
}

const WORKOUT_COLUMNS = `id, kind, status, name, note, date, started_at AS startedAt,
  duration_ms AS durationMs, distance_meters AS distanceMeters, resumed_at AS resumedAt,
  last_activity_at AS lastActivityAt, rest_ends_at AS restEndsAt`;

const COMPLETED_SETS = 'workout_sets WHERE workout_id = workouts.id AND is_done';

export const VOLUME_EXPRESSION = `(SELECT total(weight_kg * rep_count) FROM ${COMPLETED_SETS})`;

/** Takes a `WorkoutFilter` as its parameter. */
export const FILTER_CONDITION = "status = 'finished' AND ? IN ('all', kind)";

const SUMMARY_COLUMNS = `${WORKOUT_COLUMNS}, ${VOLUME_EXPRESSION} AS volumeKg,
  (SELECT count(*) FROM ${COMPLETED_SETS}) AS setCount`;

export function saveWorkout(database: SqlExecutor, workout: Workout): Promise<void> {
  return database.execute(
    `INSERT INTO workouts VALUES (?1, ?2, ?3, ?4, ?5, ?6, ?7, ?8, ?9, ?10, ?11, ?12)
     ON CONFLICT (id) DO UPDATE SET status = ?3, name = ?4, note = ?5, date = ?6, started_at = ?7,
       duration_ms = ?8, distance_meters = ?9, resumed_at = ?10, last_activity_at = ?11,
       rest_ends_at = ?12`,
    [
      workout.id,
      workout.kind,
      workout.status,
      workout.name,
      workout.note,
      workout.date,
      workout.startedAt,
      workout.durationMs,
      workout.distanceMeters,
      workout.resumedAt,
      workout.lastActivityAt,
      workout.restEndsAt,
    ],
  );
}

/** Also deletes its sets and its route. */
export function deleteWorkout(database: SqlExecutor, workoutId: string): Promise<void> {
  return database.execute('DELETE FROM workouts WHERE id = ?', [workoutId]);
}

export function findWorkout(
  database: SqlExecutor,
  workoutId: string,
): Promise<WorkoutSummary | null> {
  return database.queryFirst(`SELECT ${SUMMARY_COLUMNS} FROM workouts WHERE id = ?`, [workoutId]);
}

export function findActiveWorkout<Kind extends WorkoutKind>(
  database: SqlExecutor,
  kind: Kind,
): Promise<Workout<Kind> | null> {
  return database.queryFirst(
    `SELECT ${WORKOUT_COLUMNS} FROM workouts WHERE status = 'active' AND kind = ?`,
    [kind],
  );
}

/** Lists finished workouts, newest first. */
export function listWorkouts(
  database: SqlExecutor,
  filter: WorkoutFilter,
  { limit, offset }: RowRange,
): Promise<WorkoutSummary[]> {
  return database.query(
    `SELECT ${SUMMARY_COLUMNS} FROM workouts WHERE ${FILTER_CONDITION}
     ORDER BY date DESC, started_at DESC LIMIT ? OFFSET ?`,
    [filter, limit, offset],
  );
}
