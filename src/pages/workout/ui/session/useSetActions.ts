import type { Workout } from '../../../../entities/workout';
import { useRequestReminderPermission } from '../../../../features/schedule-reminders';
import { commonLocales, useTranslate } from '../../../../shared/i18n';
import { useSetting } from '../../../../shared/storage';
import { useToast } from '../../../../shared/ui';
import { useWorkoutWrite } from '../../model/queries';
import { appendSet, completeSet, restSecondsSetting } from '../../model/session';
import {
  deleteSets,
  insertSets,
  updateSet,
  type SetValues,
  type WorkoutSet,
} from '../../model/setRepository';

export interface SetActions {
  addSet: (exerciseId: string) => void;
  changeSet: (set: WorkoutSet, values: Partial<SetValues>) => void;
  toggleSet: (set: WorkoutSet) => void;
  /** Shows `message` in a toast that can undo the removal. */
  removeSets: (sets: WorkoutSet[], message: string) => void;
}

export function useSetActions(workout: Workout): SetActions {
  const tCommon = useTranslate(commonLocales);
  const { showToast } = useToast();
  const [restSeconds] = useSetting(restSecondsSetting);
  const requestReminderPermission = useRequestReminderPermission();
  const runWrite = useWorkoutWrite();
  const runRemoval = useWorkoutWrite<{ sets: WorkoutSet[]; message: string }>(
    ({ sets, message }) => {
      const restoreSets = (): void => runWrite(transaction => insertSets(transaction, sets));
      showToast({ message, action: { label: tCommon('undo'), onPress: restoreSets } });
    },
  );

  return {
    addSet: exerciseId => runWrite(transaction => appendSet(transaction, workout.id, exerciseId)),
    changeSet: ({ id }, values) => runWrite(transaction => updateSet(transaction, id, values)),
    toggleSet({ id, isDone }) {
      if (isDone || workout.status === 'finished') {
        return runWrite(transaction => updateSet(transaction, id, { isDone: !isDone }));
      }
      // Only at a session's first set, because Android can repeat a declined prompt.
      if (restSeconds > 0 && workout.lastActivityAt === null) requestReminderPermission();
      runWrite((transaction, now) => completeSet(transaction, id, now, restSeconds));
    },
    removeSets: (sets, message) =>
      runRemoval(async transaction => {
        await deleteSets(transaction, sets);
        return { sets, message };
      }),
  };
}
