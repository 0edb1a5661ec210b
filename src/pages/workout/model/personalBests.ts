import type { RouteKind, Split } from '../../../entities/workout';
import type { SqlExecutor } from '../../../shared/database';
import type { SetValues } from './setRepository';

// A shorter outing would win on a sprint or on position error.
const MIN_SPEED_RECORD_METERS = 1000;

const ROUTE_RECORDS = [
  { type: 'distance', minMeters: 1, order: 'distance_meters DESC' },
  { type: 'speed', minMeters: MIN_SPEED_RECORD_METERS, order: 'duration_ms / distance_meters' },
] as const;

interface RouteBest extends Split {
  kind: RouteKind;
  type: (typeof ROUTE_RECORDS)[number]['type'];
}

interface SetBest extends SetValues {
  kind: 'strength';
  exerciseId: string;
}

/** For a strength best, `id` is that of its set. */
export type PersonalBest = (RouteBest | SetBest) & { id: string; workoutId: string; date: string };

async function listRouteBests(database: SqlExecutor, kind: RouteKind): Promise<PersonalBest[]> {
  const bests = await Promise.all(
    ROUTE_RECORDS.map(({ type, minMeters, order }) =>
      database.query<PersonalBest>(
        `SELECT kind || ?1 AS id, ?1 AS type, kind, id AS workoutId, date,
           distance_meters AS distanceMeters, duration_ms AS durationMs
         FROM workouts
         WHERE status = 'finished' AND kind = ?2 AND distance_meters >= ?3 AND duration_ms > 0
         ORDER BY ${order}, started_at LIMIT 1`,
        [type, kind, minMeters],
      ),
    ),
  );
  return bests.flat();
}

/** Lists each exercise's heaviest set, heaviest first. More reps, then the earlier set, win a tie. */
function listSetBests(database: SqlExecutor): Promise<PersonalBest[]> {
  // CROSS JOIN keeps workout_sets_by_weight as the outer loop, so only the heaviest sets are read.
  return database.query(
    `SELECT sets.id, kind, workout_id AS workoutId, date, exercise_id AS exerciseId,
       weight_kg AS weightKg, rep_count AS repCount
     FROM workout_sets AS sets JOIN workouts ON workouts.id = workout_id
     WHERE sets.id IN (
       SELECT (
         SELECT candidates.id
         FROM workout_sets AS candidates CROSS JOIN workouts ON workouts.id = workout_id
         WHERE candidates.exercise_id = exercises.exercise_id AND status = 'finished' AND is_done
         ORDER BY weight_kg DESC, rep_count DESC, started_at, set_index LIMIT 1)
       FROM (SELECT DISTINCT exercise_id FROM workout_sets) AS exercises)
     ORDER BY weightKg DESC, repCount DESC, exerciseId`,
  );
}

export async function listPersonalBests(database: SqlExecutor): Promise<PersonalBest[]> {
  return [
    ...(await listRouteBests(database, 'run')),
    ...(await listRouteBests(database, 'cycling')),
    ...(await listSetBests(database)),
  ];
}
