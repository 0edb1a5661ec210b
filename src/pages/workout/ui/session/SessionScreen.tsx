import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getElapsedMs, ICON_BY_KIND } from '../../../../entities/workout';
import { ReminderPermissionNotice } from '../../../../features/schedule-reminders';
import { commonLocales, useTranslate } from '../../../../shared/i18n';
import { useAppNavigation, type ScreenProps } from '../../../../shared/navigation';
import { useCurrentTime } from '../../../../shared/services';
import { spacing } from '../../../../shared/theme';
import {
  Button,
  ButtonRow,
  MessageState,
  QueryScreen,
  Screen,
  useIsLargeText,
} from '../../../../shared/ui';
import { workoutLocales } from '../../locales';
import { useSession, type Session } from '../../model/queries';
import { StrengthStatistics } from '../StrengthStatistics';
import { RestTimer } from './RestTimer';
import { SessionMenu } from './SessionMenu';
import { SetList } from './SetList';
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
  const isLargeText = useIsLargeText();
  const { confirmFinish, confirmDiscard } = useEndSession(session);
  const { workout, exercises } = session;
  const isActive = workout.status === 'active';
  const hasRestTimer = workout.restEndsAt !== null;
  const addExercise = (): void =>
    navigation.navigate('WorkoutExercises', { workoutId: workout.id });
  const headerProps = {
    title: t(isActive ? 'title' : 'editSets'),
    actions: isActive && <SessionMenu onDiscard={confirmDiscard} />,
  };

  if (exercises.length === 0) {
    const addButton = <Button icon="plus" label={t('addExercise')} onPress={addExercise} />;
    return (
      <Screen {...headerProps} footer={addButton}>
        <LiveStatistics workout={workout} />
        <MessageState icon={ICON_BY_KIND.strength} message={t('sessionEmpty')} />
      </Screen>
    );
  }

  const buttons = (
    <ButtonRow>
      <Button
        variant="secondary"
        label={`+ ${t('exercise')}`}
        accessibilityLabel={t('addExercise')}
        onPress={addExercise}
      />
      {isActive ? (
        <Button label={t('finish')} onPress={confirmFinish} />
      ) : (
        <Button label={tCommon('done')} onPress={navigation.goBack} />
      )}
    </ButtonRow>
  );

  // At a large text size, fixed buttons would leave no room for a field above the keyboard.
  return (
    <Screen
      {...headerProps}
      layout="formList"
      footer={
        <>
          {hasRestTimer && <RestTimer workout={workout} />}
          {!isLargeText && buttons}
        </>
      }
    >
      <SetList
        session={session}
        header={
          <View style={styles.listHeader}>
            <LiveStatistics workout={workout} />
          </View>
        }
        footer={
          <View style={styles.listFooter}>
            {hasRestTimer && <ReminderPermissionNotice />}
            {isLargeText && buttons}
          </View>
        }
      />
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

const styles = StyleSheet.create({
  listHeader: { paddingTop: spacing.sm, paddingBottom: spacing.lg },
  listFooter: { gap: spacing.lg, paddingTop: spacing.lg },
});
