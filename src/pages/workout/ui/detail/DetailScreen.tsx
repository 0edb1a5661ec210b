import type { ReactNode } from 'react';
import { deleteWorkout, type Workout } from '../../../../entities/workout';
import { commonLocales, useTranslate } from '../../../../shared/i18n';
import { useAppNavigation, type ScreenProps } from '../../../../shared/navigation';
import { IconButton, QueryScreen, Screen, useConfirm } from '../../../../shared/ui';
import { useWorkoutFormatter } from '../../../../widgets/workout-display';
import { workoutLocales } from '../../locales';
import { useSession, useWorkoutWrite, type Session } from '../../model/queries';
import { ExportButton } from './ExportButton';
import { RouteDetail } from './RouteDetail';
import { StrengthActions, StrengthDetail } from './StrengthDetail';

function HeaderActions({ workout }: { workout: Workout }): ReactNode {
  const t = useTranslate(workoutLocales);
  const tCommon = useTranslate(commonLocales);
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const runWrite = useWorkoutWrite(() => navigation.goBack());

  async function confirmDelete(): Promise<void> {
    const isConfirmed = await confirm({
      title: t(`deleteTitle.${workout.kind}`),
      message: t('deleteMessage'),
      confirmLabel: tCommon('delete'),
      isDestructive: true,
    });
    if (isConfirmed) runWrite(transaction => deleteWorkout(transaction, workout.id));
  }

  return (
    <>
      <IconButton
        icon="pencil"
        label={tCommon('edit')}
        onPress={() => navigation.navigate('WorkoutEditor', { workoutId: workout.id })}
      />
      <IconButton icon="trash" label={tCommon('delete')} onPress={confirmDelete} />
    </>
  );
}

function DetailContent({ session }: { session: Session }): ReactNode {
  const { getName } = useWorkoutFormatter();
  const { workout } = session;
  const { kind } = workout;
  return (
    <Screen
      title={getName(workout)}
      isUserTitle={workout.name !== ''}
      layout="fullBleed"
      actions={<HeaderActions workout={workout} />}
      footer={
        kind === 'strength' ? (
          <StrengthActions workoutId={workout.id} />
        ) : (
          <ExportButton workout={workout} />
        )
      }
    >
      {kind === 'strength' ? (
        <StrengthDetail session={session} />
      ) : (
        <RouteDetail workout={{ ...workout, kind }} />
      )}
    </Screen>
  );
}

export default function DetailScreen({ route }: ScreenProps<'WorkoutDetail'>): ReactNode {
  const t = useTranslate(workoutLocales);
  return (
    <QueryScreen title={t('results')} query={useSession(route.params.workoutId)}>
      {session => <DetailContent session={session} />}
    </QueryScreen>
  );
}
