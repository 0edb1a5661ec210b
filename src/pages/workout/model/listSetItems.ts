import type { SessionExercise, WorkoutSet } from './setRepository';

export interface SetItem {
  exercise: SessionExercise;
  set: WorkoutSet;
  /** Starts at 1 in each exercise. */
  setNumber: number;
}

/** Flattens `exercises` into the items of a virtual list. */
export function listSetItems(exercises: SessionExercise[]): SetItem[] {
  return exercises.flatMap(exercise =>
    exercise.sets.map((set, index) => ({ exercise, set, setNumber: index + 1 })),
  );
}
