import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ICON_BY_KIND, useWorkouts, type WorkoutSummary } from '../../../entities/workout';
import { useTranslate } from '../../../shared/i18n';
import { useAppNavigation } from '../../../shared/navigation';
import { spacing } from '../../../shared/theme';
import {
  Button,
  ButtonRow,
  LoadingState,
  MessageState,
  QueryContent,
  Screen,
  Section,
} from '../../../shared/ui';
import { useWeekTotals, WeekPanel, WorkoutRow } from '../../../widgets/workout-display';
import { workoutLocales } from '../locales';
import { useActiveSession } from '../model/queries';
import { useStartSession } from './useStartSession';

const RECENT_WORKOUT_COUNT = 10;

function Overview({ workouts }: { workouts: WorkoutSummary[] }): ReactNode {
  const t = useTranslate(workoutLocales);
  const navigation = useAppNavigation();
  const weekTotals = useWeekTotals('all');
  const isEmpty = workouts.length === 0;
  if (weekTotals.query.isPending) return <LoadingState />;
  return (
    <>
      {isEmpty ? (
        <View style={styles.emptyState}>
          <MessageState icon={ICON_BY_KIND.strength} message={t('empty')} />
        </View>
      ) : (
        <WeekPanel {...weekTotals} />
      )}
      <ButtonRow isEvenlySized>
        <Button
          variant="secondary"
          icon="trophy"
          label={t('results')}
          onPress={() => navigation.navigate('WorkoutResults')}
        />
        <Button
          variant="secondary"
          icon="calendar"
          label={t('year')}
          onPress={() => navigation.navigate('WorkoutYear')}
        />
      </ButtonRow>
      {!isEmpty && (
        <Section title={t('recent')}>
          {workouts.slice(0, RECENT_WORKOUT_COUNT).map(workout => (
            <WorkoutRow key={workout.id} workout={workout} />
          ))}
        </Section>
      )}
    </>
  );
}

export default function WorkoutScreen(): ReactNode {
  const t = useTranslate(workoutLocales);
  const startSession = useStartSession();
  const { data: activeSession } = useActiveSession();
  const startLabel = t(activeSession ? 'continue' : 'start');
  return (
    <Screen
      title={t('title')}
      footer={<Button icon="play" label={startLabel} onPress={() => startSession()} />}
    >
      <QueryContent query={useWorkouts('all')}>
        {workouts => <Overview workouts={workouts} />}
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  // `MessageState` has a gutter of its own.
  emptyState: { flexGrow: 1, marginHorizontal: -spacing.gutter },
});
