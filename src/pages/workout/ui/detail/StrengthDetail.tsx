import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { commonLocales, useTranslate } from '../../../../shared/i18n';
import { useAppNavigation } from '../../../../shared/navigation';
import { spacing } from '../../../../shared/theme';
import { Button, ButtonRow, Section, Text, useToast } from '../../../../shared/ui';
import { workoutLocales } from '../../locales';
import {
  useActiveSession,
  useExerciseName,
  usePersonalBests,
  type Session,
} from '../../model/queries';
import type { SessionExercise } from '../../model/setRepository';
import { StrengthStatistics } from '../StrengthStatistics';
import { useFormatSet } from '../useFormatSet';
import { useStartSession } from '../useStartSession';
import { BestBadge } from './BestBadge';

function CompletedSets({ exercise }: { exercise: SessionExercise }): ReactNode {
  const t = useTranslate(workoutLocales);
  const formatSet = useFormatSet();
  const name = useExerciseName()(exercise.exerciseId);
  const { data: bests } = usePersonalBests();
  const sets = exercise.sets.filter(({ isDone }) => isDone);
  if (sets.length === 0) return null;

  return (
    <Section title={name}>
      {sets.map((set, index) => (
        <View key={set.id} accessible style={styles.row}>
          <Text variant="metadata" color="secondaryText">
            {index + 1}
          </Text>
          <Text style={styles.values}>{formatSet(set)}</Text>
          {bests?.some(({ id }) => id === set.id) && <BestBadge label={t('personalBest')} />}
        </View>
      ))}
    </Section>
  );
}

export function StrengthDetail({ session }: { session: Session }): ReactNode {
  return (
    <>
      <StrengthStatistics {...session.workout} />
      {session.exercises.map(exercise => (
        <CompletedSets key={exercise.exerciseId} exercise={exercise} />
      ))}
    </>
  );
}

export function StrengthActions({ workoutId }: { workoutId: string }): ReactNode {
  const t = useTranslate(workoutLocales);
  const tCommon = useTranslate(commonLocales);
  const navigation = useAppNavigation();
  const { showToast } = useToast();
  const startSession = useStartSession();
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
      <Button icon="repeat" label={t('repeat')} onPress={repeatWorkout} />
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
  values: { flexGrow: 1 },
});
