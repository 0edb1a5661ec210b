import { useState, type ReactNode } from 'react';
import { commonLocales, useTranslate } from '../../../../shared/i18n';
import { ActionSheet, useConfirm } from '../../../../shared/ui';
import { workoutLocales } from '../../locales';
import { saveCustomExercise, type CustomExercise } from '../../model/exercises';
import { useWorkoutWrite } from '../../model/queries';
import { ExerciseNameSheet } from './ExerciseNameSheet';

interface ExerciseMenuProps {
  /** Null while the menu is closed. */
  exercise: CustomExercise | null;
  onClose: () => void;
}

/** Renames or deletes one of the user's own exercises. */
export function ExerciseMenu({ exercise, onClose }: ExerciseMenuProps): ReactNode {
  const t = useTranslate(workoutLocales);
  const tCommon = useTranslate(commonLocales);
  const confirm = useConfirm();
  const [renamedExercise, setRenamedExercise] = useState<CustomExercise | null>(null);
  const runWrite = useWorkoutWrite(() => setRenamedExercise(null));
  const saveExercise = (changedExercise: CustomExercise): void =>
    runWrite(transaction => saveCustomExercise(transaction, changedExercise));

  async function confirmDelete(deletedExercise: CustomExercise): Promise<void> {
    const isConfirmed = await confirm({
      title: t('deleteExerciseTitle'),
      message: t('deleteExerciseMessage', { exercise: deletedExercise.name }),
      confirmLabel: tCommon('delete'),
      isDestructive: true,
    });
    if (isConfirmed) saveExercise({ ...deletedExercise, isArchived: true });
  }

  if (renamedExercise) {
    return (
      <ExerciseNameSheet
        title={tCommon('rename')}
        exerciseId={renamedExercise.id}
        initialName={renamedExercise.name}
        onSubmit={name => saveExercise({ ...renamedExercise, name })}
        onClose={() => setRenamedExercise(null)}
      />
    );
  }
  if (!exercise) return null;
  return (
    <ActionSheet
      isUserTitle
      title={exercise.name}
      onClose={onClose}
      actions={[
        { icon: 'pencil', label: tCommon('rename'), onPress: () => setRenamedExercise(exercise) },
        {
          icon: 'trash',
          label: tCommon('delete'),
          isDestructive: true,
          onPress: () => confirmDelete(exercise),
        },
      ]}
    />
  );
}
