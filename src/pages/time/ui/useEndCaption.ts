import { getEndTime, type Timer } from '../../../entities/timer';
import { useFormatter, useTranslate } from '../../../shared/i18n';
import { timeLocales } from '../locales';

/** Returns "Ends at 09:59", or an empty string if the timer is paused. */
export function useEndCaption(timer: Timer, isFinished: boolean): string {
  const t = useTranslate(timeLocales);
  const { formatTime } = useFormatter();
  const endTime = getEndTime(timer);
  if (endTime === null) return '';
  return t(isFinished ? 'endedAt' : 'endsAt', { time: formatTime(endTime) });
}
