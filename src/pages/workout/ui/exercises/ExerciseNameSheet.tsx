import type { ComponentProps, ReactNode } from 'react';
import { useTranslate } from '../../../../shared/i18n';
import { NameSheet } from '../../../../shared/ui';
import { workoutLocales } from '../../locales';
import { useExercises } from '../../model/queries';

interface ExerciseNameSheetProps extends ComponentProps<typeof NameSheet> {
  /** The exercise that is being renamed. */
  exerciseId?: string;
}

export function ExerciseNameSheet({
  exerciseId,
  ...sheetProps
}: ExerciseNameSheetProps): ReactNode {
  const t = useTranslate(workoutLocales);
  const usedNames = useExercises()
    .data?.filter(({ id, isArchived }) => id !== exerciseId && !isArchived)
    .map(({ name }) => name.toLowerCase());
  return (
    <NameSheet
      {...sheetProps}
      validateName={name =>
        usedNames?.includes(name.toLowerCase()) ? t('exerciseExists') : undefined
      }
    />
  );
}
