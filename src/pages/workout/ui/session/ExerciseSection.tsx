import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Workout } from '../../../../entities/workout';
import { useTranslate } from '../../../../shared/i18n';
import { spacing } from '../../../../shared/theme';
import {
  ActionSheet,
  IconButton,
  Section,
  TextButton,
  type SheetAction,
} from '../../../../shared/ui';
import { workoutLocales } from '../../locales';
import { useExerciseName } from '../../model/queries';
import type { SessionExercise } from '../../model/setRepository';
import { SetRow } from './SetRow';
import { useSetActions } from './useSetActions';

const MAX_SET_COUNT = 50;

interface ExerciseSectionProps {
  workout: Workout;
  exercise: SessionExercise;
}

export function ExerciseSection({ workout, exercise }: ExerciseSectionProps): ReactNode {
  const t = useTranslate(workoutLocales);
  const { exerciseId, sets, previousSets } = exercise;
  const name = useExerciseName()(exerciseId);
  const { addSet, changeSet, toggleSet, removeSets } = useSetActions(workout);
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  const menuActions: SheetAction[] = [
    ...sets.map((set, index): SheetAction => ({
      icon: 'minus',
      label: t('deleteSet', { number: index + 1 }),
      onPress: () => removeSets([set], t('setDeleted')),
    })),
    {
      icon: 'trash',
      label: t('removeExercise'),
      isDestructive: true,
      onPress: () => removeSets(sets, t('exerciseRemoved')),
    },
  ];

  return (
    <Section title={name}>
      <View style={styles.sets}>
        {sets.map((set, index) => (
          <SetRow
            key={set.id}
            set={set}
            setNumber={index + 1}
            exerciseName={name}
            previousSet={previousSets.at(index)}
            onChange={values => changeSet(set, values)}
            onToggle={() => toggleSet(set)}
          />
        ))}
      </View>
      <View style={styles.actions}>
        <TextButton
          variant="add"
          label={t('set')}
          accessibilityLabel={t('addSet', { exercise: name })}
          isDisabled={sets.length >= MAX_SET_COUNT}
          onPress={() => addSet(exerciseId)}
        />
        <IconButton
          icon="more-vertical"
          color="secondaryText"
          label={t('editExercise', { exercise: name })}
          onPress={() => setIsMenuOpen(true)}
        />
      </View>
      {isMenuOpen && (
        <ActionSheet
          isUserTitle
          title={name}
          actions={menuActions}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  sets: { gap: spacing.sm },
  actions: { flexDirection: 'row', justifyContent: 'space-between' },
});
