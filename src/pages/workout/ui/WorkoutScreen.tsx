import type { ReactNode } from 'react';
import { ICON_BY_KIND, useWorkouts } from '../../../entities/workout';
import { useTranslate } from '../../../shared/i18n';
import type { ScreenProps } from '../../../shared/navigation';
import { Button, ButtonRow, MessageState, QueryContent, Screen, Section } from '../../../shared/ui';
import { WeekPanel, WorkoutRow } from '../../../widgets/workout-display';
import { workoutLocales } from '../locales';
import { useActiveSession } from '../model/queries';
import { useStartSession } from './useStartSession';

const RECENT_WORKOUT_COUNT = 10;

function RecentWorkouts(): ReactNode {
  const t = useTranslate(workoutLocales);
  return (
    <QueryContent query={useWorkouts('all')}>
      {workouts =>
        workouts.length === 0 ? (
          <MessageState icon={ICON_BY_KIND.strength} message={t('empty')} />
        ) : (
          <Section title={t('recent')}>
            {workouts.slice(0, RECENT_WORKOUT_COUNT).map(workout => (
              <WorkoutRow key={workout.id} workout={workout} />
            ))}
          </Section>
        )
      }
    </QueryContent>
  );
}

export default function WorkoutScreen({ navigation }: ScreenProps<'Workout'>): ReactNode {
  const t = useTranslate(workoutLocales);
  const startSession = useStartSession();
  const { data: activeSession } = useActiveSession();
  const startLabel = t(activeSession ? 'continue' : 'start');
  return (
    <Screen
      title={t('title')}
      footer={<Button icon="play" label={startLabel} onPress={() => startSession()} />}
    >
      <WeekPanel filter="all" />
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
      <RecentWorkouts />
    </Screen>
  );
}
