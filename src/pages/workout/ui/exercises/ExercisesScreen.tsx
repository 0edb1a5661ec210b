import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslate } from '../../../../shared/i18n';
import { normalizeSearchText } from '../../../../shared/lib';
import type { ScreenProps } from '../../../../shared/navigation';
import {
  Button,
  IconButton,
  ListRow,
  NoResultsState,
  QueryContent,
  Screen,
  SearchField,
  useIsLargeText,
  VirtualList,
} from '../../../../shared/ui';
import { workoutLocales } from '../../locales';
import { createCustomExercise, type Exercise } from '../../model/exercises';
import { useExercises, useSession, useWorkoutWrite } from '../../model/queries';
import { addExercise } from '../../model/session';
import { ExerciseMenu } from './ExerciseMenu';
import { ExerciseNameSheet } from './ExerciseNameSheet';

function filterExercises(exercises: Exercise[], searchText: string): Exercise[] {
  const query = normalizeSearchText(searchText.trim());
  return exercises.filter(
    ({ name, isArchived }) => !isArchived && normalizeSearchText(name).includes(query),
  );
}

export default function ExercisesScreen({
  navigation,
  route,
}: ScreenProps<'WorkoutExercises'>): ReactNode {
  const t = useTranslate(workoutLocales);
  const isLargeText = useIsLargeText();
  const { workoutId } = route.params;
  const addedIds = useSession(workoutId).data?.exercises.map(({ exerciseId }) => exerciseId);
  const runWrite = useWorkoutWrite(() => navigation.popTo('WorkoutSession', { workoutId }));
  const [searchText, setSearchText] = useState('');
  const [isCreating, setIsCreating] = useState(false);
  const [menuExercise, setMenuExercise] = useState<Exercise | null>(null);

  function createExercise(name: string): void {
    runWrite(async transaction =>
      addExercise(transaction, workoutId, await createCustomExercise(transaction, name)),
    );
  }

  function renderExercise(exercise: Exercise): ReactNode {
    const isAdded = addedIds?.includes(exercise.id);
    const icon = isAdded ? 'check' : 'plus';
    return (
      <View style={styles.row}>
        <View style={styles.name}>
          <ListRow
            icon={isLargeText ? undefined : icon}
            title={exercise.name}
            value={isAdded ? t('alreadyAdded') : undefined}
            accessory={null}
            onPress={() =>
              runWrite(transaction => addExercise(transaction, workoutId, exercise.id))
            }
          />
        </View>
        {exercise.group === 'custom' && (
          <IconButton
            icon="more-vertical"
            label={t('editExercise', { exercise: exercise.name })}
            onPress={() => setMenuExercise(exercise)}
          />
        )}
      </View>
    );
  }

  return (
    <Screen
      title={t('exercises')}
      layout="fullBleed"
      backButton="close"
      subheader={
        <SearchField label={t('searchExercises')} value={searchText} onChangeText={setSearchText} />
      }
      footer={
        <Button
          variant="secondary"
          icon="plus"
          label={t('newExercise')}
          onPress={() => setIsCreating(true)}
        />
      }
    >
      <QueryContent query={useExercises()}>
        {exercises => {
          const matches = filterExercises(exercises, searchText);
          return matches.length === 0 ? (
            <NoResultsState query={searchText} />
          ) : (
            <VirtualList
              items={matches}
              getKey={({ id }) => id}
              getGroupTitle={({ group }) => t(`group.${group}`)}
              renderItem={renderExercise}
            />
          );
        }}
      </QueryContent>
      {isCreating && (
        <ExerciseNameSheet
          title={t('newExercise')}
          initialName={searchText}
          onSubmit={createExercise}
          onClose={() => setIsCreating(false)}
        />
      )}
      <ExerciseMenu exercise={menuExercise} onClose={() => setMenuExercise(null)} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  name: { flex: 1 },
});
