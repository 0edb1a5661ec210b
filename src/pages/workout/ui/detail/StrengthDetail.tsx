import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { commonLocales, useTranslate } from '../../../../shared/i18n';
import { useAppNavigation } from '../../../../shared/navigation';
import { spacing } from '../../../../shared/theme';
import {
  Button,
  ButtonRow,
  SectionTitle,
  Text,
  useToast,
  VirtualList,
} from '../../../../shared/ui';
import { workoutLocales } from '../../locales';
import { listSetItems, type SetItem } from '../../model/listSetItems';
import {
  useActiveSession,
  useExerciseName,
  usePersonalBests,
  type Session,
} from '../../model/queries';
import { StrengthStatistics } from '../StrengthStatistics';
import { useFormatSet } from '../useFormatSet';
import { useStartSession } from '../useStartSession';
import { BestBadge } from './BestBadge';
import { DetailHeader } from './DetailHeader';

export function StrengthDetail({ session }: { session: Session }): ReactNode {
  const t = useTranslate(workoutLocales);
  const formatSet = useFormatSet();
  const getExerciseName = useExerciseName();
  const { data: bests } = usePersonalBests();
  const completedExercises = session.exercises.map(exercise => ({
    ...exercise,
    sets: exercise.sets.filter(({ isDone }) => isDone),
  }));

  const renderSet = ({ exercise, set, setNumber }: SetItem): ReactNode => (
    <View style={setNumber === exercise.sets.length && styles.lastSet}>
      {setNumber === 1 && <SectionTitle>{getExerciseName(set.exerciseId)}</SectionTitle>}
      <View accessible style={styles.row}>
        <Text variant="metadata" color="secondaryText">
          {setNumber}
        </Text>
        <Text style={styles.values}>{formatSet(set)}</Text>
        {bests?.some(({ id }) => id === set.id) && <BestBadge label={t('personalBest')} />}
      </View>
    </View>
  );

  return (
    <VirtualList
      items={listSetItems(completedExercises)}
      getKey={({ set }) => set.id}
      renderItem={renderSet}
      ListHeaderComponent={
        <DetailHeader workout={session.workout}>
          <StrengthStatistics {...session.workout} />
        </DetailHeader>
      }
    />
  );
}

export function StrengthActions({ workoutId }: { workoutId: string }): ReactNode {
  const t = useTranslate(workoutLocales);
  const tCommon = useTranslate(commonLocales);
  const navigation = useAppNavigation();
  const { showToast } = useToast();
  // Otherwise, Back from the new workout's result would show the repeated workout.
  const startSession = useStartSession('replace');
  const { data: activeSession } = useActiveSession();

  function repeatWorkout(): void {
    if (!activeSession) return startSession(workoutId);
    const action = { label: tCommon('open'), onPress: () => startSession() };
    showToast({ tone: 'info', message: t('repeatBusy'), action });
  }

  return (
    <ButtonRow>
      <Button
        variant="secondary"
        label={t('editSets')}
        onPress={() => navigation.navigate('WorkoutSession', { workoutId })}
      />
      <Button label={t('repeat')} onPress={repeatWorkout} />
    </ButtonRow>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: spacing.md,
    minHeight: 30,
  },
  lastSet: { paddingBottom: spacing.lg },
  values: { flexGrow: 1 },
});
