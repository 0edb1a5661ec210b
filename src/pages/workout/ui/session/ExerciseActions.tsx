import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslate } from '../../../../shared/i18n';
import { spacing } from '../../../../shared/theme';
import { ActionSheet, IconButton, TextButton, type SheetAction } from '../../../../shared/ui';
import { workoutLocales } from '../../locales';
import type { SessionExercise } from '../../model/setRepository';
import type { SetActions } from './useSetActions';

const MAX_SET_COUNT = 50;

interface ExerciseActionsProps {
  exercise: SessionExercise;
  name: string;
  actions: SetActions;
}

/** The row under an exercise's last set. */
export function ExerciseActions({ exercise, name, actions }: ExerciseActionsProps): ReactNode {
  const t = useTranslate(workoutLocales);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const { exerciseId, sets } = exercise;

  const menuActions: SheetAction[] = [
    ...sets.map((set, index): SheetAction => ({
      icon: 'minus',
      label: t('deleteSet', { number: index + 1 }),
      onPress: () => actions.removeSets([set], t('setDeleted')),
    })),
    {
      icon: 'trash',
      label: t('removeExercise'),
      isDestructive: true,
      onPress: () => actions.removeSets(sets, t('exerciseRemoved')),
    },
  ];

  return (
    <View style={styles.root}>
      <TextButton
        variant="add"
        label={t('set')}
        accessibilityLabel={t('addSet', { exercise: name })}
        isDisabled={sets.length >= MAX_SET_COUNT}
        onPress={() => actions.addSet(exerciseId)}
      />
      <IconButton
        icon="more-vertical"
        color="secondaryText"
        label={t('editExercise', { exercise: name })}
        onPress={() => setIsMenuOpen(true)}
      />
      {isMenuOpen && (
        <ActionSheet
          isUserTitle
          title={name}
          actions={menuActions}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  root: { flexDirection: 'row', justifyContent: 'space-between', marginTop: -spacing.sm },
});
