import type { ReactNode } from 'react';
import { deleteWorkout, type Workout } from '../../../../entities/workout';
import { commonLocales, useFormatter, useTranslate } from '../../../../shared/i18n';
import { parseLocalDate } from '../../../../shared/lib';
import { useAppNavigation, type ScreenProps } from '../../../../shared/navigation';
import { IconButton, QueryScreen, Screen, Section, Text, useConfirm } from '../../../../shared/ui';
import { useWorkoutFormatter } from '../../../../widgets/workout-display';
import { workoutLocales } from '../../locales';
import { useSession, useWorkoutWrite, type Session } from '../../model/queries';
import { ExportButton, RouteDetail } from './RouteDetail';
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
  const t = useTranslate(workoutLocales);
  const { formatDate, formatTime } = useFormatter();
  const { getName } = useWorkoutFormatter();
  const { workout } = session;
  const { kind } = workout;
  return (
    <Screen
      title={getName(workout)}
      isUserTitle={workout.name !== ''}
      actions={<HeaderActions workout={workout} />}
      footer={
        kind === 'strength' ? (
          <StrengthActions workoutId={workout.id} />
        ) : (
          <ExportButton workout={workout} />
        )
      }
    >
      <Text variant="small" color="secondaryText">
        {`${formatDate(parseLocalDate(workout.date), 'full')} [${formatTime(workout.startedAt)}]`}
      </Text>
      {kind === 'strength' ? (
        <StrengthDetail session={session} />
      ) : (
        <RouteDetail workout={{ ...workout, kind }} />
      )}
      {workout.note !== '' && (
        <Section title={t('note')}>
          <Text selectable>{workout.note}</Text>
        </Section>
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
