import { listPhaseEnds, type Timer } from '../../../entities/timer';
import { useFormatter, useTranslate } from '../../../shared/i18n';
import { timeLocales } from '../locales';

/** Returns "Ends at 09:59", or an empty string if the timer is paused. */
export function useEndCaption(timer: Timer, isFinished: boolean): string {
  const t = useTranslate(timeLocales);
  const { formatTime } = useFormatter();
  // A skip of the last phase ends the timer at `resumedAt`.
  const endTime = listPhaseEnds(timer).at(-1)?.time ?? timer.resumedAt;
  if (endTime === null) return '';
  return t(isFinished ? 'endedAt' : 'endsAt', { time: formatTime(endTime) });
}
