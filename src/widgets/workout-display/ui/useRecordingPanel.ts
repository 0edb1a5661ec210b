import { getElapsedMs } from '../../../entities/workout';
import { TARGET_BY_KIND, useRecorderState } from '../../../features/record-route';
import { useTranslate } from '../../../shared/i18n';
import { formatDuration } from '../../../shared/lib';
import type { RouteTarget } from '../../../shared/navigation';
import { useCurrentTime } from '../../../shared/services';
import { displayLocales } from '../locales';
import { usePauseControl, type PauseControl } from './useRecordingControls';
import { useWorkoutFormatter } from './useWorkoutFormatter';

interface RecordingPanel {
  label: string;
  value: string;
  target: RouteTarget;
  action: PauseControl;
}

/** Returns the props of the recording's `ActivityPanel`, or null without a recording. */
export function useRecordingPanel(): RecordingPanel | null {
  const t = useTranslate(displayLocales);
  const { formatDistanceWithUnit, getName } = useWorkoutFormatter();
  const workout = useRecorderState(({ recording }) => recording?.workout);
  const now = useCurrentTime(1000);
  const isPaused = workout?.resumedAt === null;
  const action = usePauseControl(isPaused);
  if (!workout) return null;

  const detail = isPaused ? t('paused') : formatDistanceWithUnit(workout.distanceMeters);
  return {
    label: `${getName(workout)} · ${detail}`,
    value: formatDuration(getElapsedMs(workout, now) / 1000, 2),
    target: TARGET_BY_KIND[workout.kind],
    action,
  };
}
