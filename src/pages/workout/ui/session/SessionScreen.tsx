import type { ReactNode } from 'react';
import { View } from 'react-native';
import { getElapsedMs, ICON_BY_KIND } from '../../../../entities/workout';
import { ReminderPermissionNotice } from '../../../../features/schedule-reminders';
import { commonLocales, useTranslate } from '../../../../shared/i18n';
import { useAppNavigation, type ScreenProps } from '../../../../shared/navigation';
import { useCurrentTime } from '../../../../shared/services';
import { Button, ButtonRow, MessageState, QueryScreen, Screen } from '../../../../shared/ui';
import { workoutLocales } from '../../locales';
import { useSession, type Session } from '../../model/queries';
import { StrengthStatistics } from '../StrengthStatistics';
import { ExerciseSection } from './ExerciseSection';
import { RestTimer } from './RestTimer';
import { SessionMenu } from './SessionMenu';
import { useEndSession } from './useEndSession';

function LiveStatistics({ workout }: Pick<Session, 'workout'>): ReactNode {
  return (
    <StrengthStatistics {...workout} durationMs={getElapsedMs(workout, useCurrentTime(500))} />
  );
}

/** Also edits the sets of a finished workout. Each change is saved as it is made. */
function SessionContent({ session }: { session: Session }): ReactNode {
  const t = useTranslate(workoutLocales);
  const tCommon = useTranslate(commonLocales);
  const navigation = useAppNavigation();
  const { confirmFinish, confirmDiscard } = useEndSession(session);
  const { workout, exercises } = session;
  const isActive = workout.status === 'active';

  const footer = (
    <>
      {workout.restEndsAt !== null && <RestTimer workout={workout} />}
      <ButtonRow>
        <Button
          variant="secondary"
          label={`+ ${t('exercise')}`}
          accessibilityLabel={t('addExercise')}
          onPress={() => navigation.navigate('WorkoutExercises', { workoutId: workout.id })}
        />
        {isActive ? (
          <Button label={t('finish')} onPress={confirmFinish} />
        ) : (
          <Button label={tCommon('done')} onPress={navigation.goBack} />
        )}
      </ButtonRow>
    </>
  );

  return (
    <Screen
      title={t(isActive ? 'title' : 'editSets')}
      actions={isActive && <SessionMenu onDiscard={confirmDiscard} />}
      footer={footer}
    >
      <LiveStatistics workout={workout} />
      {exercises.length === 0 ? (
        <MessageState icon={ICON_BY_KIND.strength} message={t('sessionEmpty')} />
      ) : (
        <View>
          {exercises.map(exercise => (
            <ExerciseSection key={exercise.exerciseId} workout={workout} exercise={exercise} />
          ))}
        </View>
      )}
      {workout.restEndsAt !== null && <ReminderPermissionNotice />}
    </Screen>
  );
}

export default function SessionScreen({ route }: ScreenProps<'WorkoutSession'>): ReactNode {
  const t = useTranslate(workoutLocales);
  return (
    <QueryScreen title={t('title')} query={useSession(route.params.workoutId)}>
      {session => <SessionContent session={session} />}
    </QueryScreen>
  );
}
