import uniq from 'lodash-es/uniq';
import type { SqlExecutor } from '../../../shared/database';

const DEFAULT_VALUES: SetValues = { weightKg: 0, repCount: 10 };

export interface SetValues {
  /** Not rounded, so that a weight in pounds converts back to what was typed. */
  weightKg: number;
  repCount: number;
}

export interface WorkoutSet extends SetValues {
  id: string;
  workoutId: string;
  exerciseId: string;
  /** Sort keys, which a deletion can leave with gaps. */
  exerciseIndex: number;
  setIndex: number;
  isDone: boolean;
}

export interface SessionExercise {
  exerciseId: string;
  sets: WorkoutSet[];
  /** The sets of the latest earlier workout that had this exercise. */
  previousSets: SetValues[];
}

export async function insertSets(database: SqlExecutor, sets: WorkoutSet[]): Promise<void> {
  for (const set of sets) {
    await database.execute('INSERT INTO workout_sets VALUES (?, ?, ?, ?, ?, ?, ?, ?)', [
      set.id,
      set.workoutId,
      set.exerciseId,
      set.exerciseIndex,
      set.setIndex,
      set.weightKg,
      set.repCount,
      Number(set.isDone),
    ]);
  }
}

export async function deleteSets(database: SqlExecutor, sets: WorkoutSet[]): Promise<void> {
  for (const { id } of sets) await database.execute('DELETE FROM workout_sets WHERE id = ?', [id]);
}

/** Changes only the given fields. */
export function updateSet(
  database: SqlExecutor,
  setId: string,
  { weightKg, repCount, isDone }: Partial<SetValues & Pick<WorkoutSet, 'isDone'>>,
): Promise<void> {
  return database.execute(
    `UPDATE workout_sets SET weight_kg = coalesce(?, weight_kg), rep_count = coalesce(?, rep_count),
       is_done = coalesce(?, is_done) WHERE id = ?`,
    [weightKg ?? null, repCount ?? null, isDone === undefined ? null : Number(isDone), setId],
  );
}

export async function listSets(database: SqlExecutor, workoutId: string): Promise<WorkoutSet[]> {
  const rows = await database.query<Omit<WorkoutSet, 'isDone'> & { isDone: number }>(
    `SELECT id, workout_id AS workoutId, exercise_id AS exerciseId, exercise_index AS exerciseIndex,
       set_index AS setIndex, weight_kg AS weightKg, rep_count AS repCount, is_done AS isDone
     FROM workout_sets WHERE workout_id = ? ORDER BY exercise_index, set_index`,
    [workoutId],
  );
  return rows.map(row => ({ ...row, isDone: row.isDone === 1 }));
}

function listPreviousSets(
  database: SqlExecutor,
  workoutId: string,
  exerciseId: string,
): Promise<SetValues[]> {
  return database.query(
    `SELECT weight_kg AS weightKg, rep_count AS repCount FROM workout_sets
     WHERE exercise_id = ?2 AND is_done AND workout_id = (
       SELECT id FROM workouts
       WHERE status = 'finished'
         AND (date, started_at) < (SELECT date, started_at FROM workouts WHERE id = ?1)
         AND EXISTS (
           SELECT 1 FROM workout_sets WHERE workout_id = workouts.id AND exercise_id = ?2 AND is_done)
       ORDER BY date DESC, started_at DESC LIMIT 1)
     ORDER BY set_index`,
    [workoutId, exerciseId],
  );
}

export async function listSessionExercises(
  database: SqlExecutor,
  workoutId: string,
): Promise<SessionExercise[]> {
  const sets = await listSets(database, workoutId);
  return Promise.all(
    uniq(sets.map(set => set.exerciseId)).map(async exerciseId => ({
      exerciseId,
      sets: sets.filter(set => set.exerciseId === exerciseId),
      previousSets: await listPreviousSets(database, workoutId, exerciseId),
    })),
  );
}

/** Returns the values with which a newly added exercise starts. */
export async function listInitialValues(
  database: SqlExecutor,
  workoutId: string,
  exerciseId: string,
): Promise<SetValues[]> {
  const previousSets = await listPreviousSets(database, workoutId, exerciseId);
  return previousSets.length > 0 ? previousSets : [DEFAULT_VALUES];
}
