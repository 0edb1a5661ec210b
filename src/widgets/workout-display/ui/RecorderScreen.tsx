import type { ReactNode } from 'react';
import { ICON_BY_KIND, useWorkouts, type RouteKind } from '../../../entities/workout';
import {
  TARGET_BY_KIND,
  useRecorderAction,
  useRecorderState,
  useRecordingRecovery,
} from '../../../features/record-route';
import { commonLocales, useFormatter, useTranslate } from '../../../shared/i18n';
import { parseLocalDate } from '../../../shared/lib';
import { useOpenRoute } from '../../../shared/navigation';
import {
  Button,
  LoadingState,
  MessageState,
  Notice,
  PagedList,
  QueryScreen,
  Screen,
} from '../../../shared/ui';
import { displayLocales } from '../locales';
import { LiveRecordingScreen } from './LiveRecordingScreen';
import { useWeekTotals } from './useWeekTotals';
import { WeekPanel } from './WeekPanel';
import { WorkoutRow } from './WorkoutRow';

interface RecorderScreenProps {
  kind: RouteKind;
  title: string;
}

function StartFooter({ kind }: { kind: RouteKind }): ReactNode {
  const t = useTranslate(displayLocales);
  const tCommon = useTranslate(commonLocales);
  const openRoute = useOpenRoute();
  const runAction = useRecorderAction();
  const activeKind = useRecorderState(({ recording }) => recording?.workout.kind);
  if (activeKind) {
    const action = { label: tCommon('open'), onPress: () => openRoute(TARGET_BY_KIND[activeKind]) };
    return <Notice message={t(`busy.${activeKind}`)} action={action} />;
  }
  return (
    <Button
      icon="play"
      label={t(`start.${kind}`)}
      onPress={() => runAction(recorder => recorder.startRecording(kind))}
    />
  );
}

function HistoryScreen({ kind, title }: RecorderScreenProps): ReactNode {
  const t = useTranslate(displayLocales);
  const { formatDateGroup } = useFormatter();
  const weekTotals = useWeekTotals(kind);
  const workoutsQuery = useWorkouts(kind);
  return (
    <Screen title={title} layout="fullBleed" footer={<StartFooter kind={kind} />}>
      {weekTotals.query.isPending ? (
        <LoadingState />
      ) : (
        <PagedList
          query={workoutsQuery}
          emptyState={<MessageState icon={ICON_BY_KIND[kind]} message={t(`empty.${kind}`)} />}
          ListHeaderComponent={<WeekPanel {...weekTotals} />}
          getKey={({ id }) => id}
          getGroupTitle={({ date }) => formatDateGroup(parseLocalDate(date))}
          renderItem={workout => <WorkoutRow workout={workout} />}
        />
      )}
    </Screen>
  );
}

/** The whole screen of Run or Cycle: the live recording, or else the history with Start. */
export function RecorderScreen({ kind, title }: RecorderScreenProps): ReactNode {
  const recording = useRecorderState(state =>
    state.recording?.workout.kind === kind ? state.recording : null,
  );
  return (
    <QueryScreen title={title} query={useRecordingRecovery()}>
      {() =>
        recording ? (
          <LiveRecordingScreen title={title} recording={recording} />
        ) : (
          <HistoryScreen title={title} kind={kind} />
        )
      }
    </QueryScreen>
  );
}
