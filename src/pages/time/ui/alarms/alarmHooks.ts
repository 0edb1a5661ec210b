import { useRequestReminderPermission } from '../../../../features/schedule-reminders';
import { formatTimeUntil } from '../../../../entities/reminder';
import { useFormatter, useTranslate } from '../../../../shared/i18n';
import { useServices, type TimeOfDay } from '../../../../shared/services';
import { useToast } from '../../../../shared/ui';
import { timeLocales } from '../../locales';
import { buildEnabledAlarm, getNextRingTime, type AlarmDraft } from '../../model/alarm';
import { useSaveAlarm } from '../../model/alarmQueries';

export function useAlarmTimeText({ hour, minute }: TimeOfDay): string {
  const timeText = useFormatter().formatTime(Date.UTC(2024, 0, 1, hour, minute), 'UTC');
  // The pixel face lacks the narrow space that precedes AM and PM.
  return timeText.replace(/\s/g, ' ');
}

/** Returns a function that saves an alarm as enabled, and says when it will ring. */
export function useEnableAlarm(onSuccess?: () => void): (draft: AlarmDraft) => void {
  const t = useTranslate(timeLocales);
  const { clock } = useServices();
  const { showToast } = useToast();
  const requestPermission = useRequestReminderPermission();
  const { mutate: saveAlarm, isPending } = useSaveAlarm(alarm => {
    const ringTime = getNextRingTime([alarm], alarm.enabledAt);
    if (ringTime !== null) {
      showToast({
        message: t('alarmSet', { timeUntil: formatTimeUntil(ringTime, alarm.enabledAt) }),
      });
    }
    requestPermission();
    onSuccess?.();
  });
  return function enableAlarm(draft) {
    if (!isPending) saveAlarm(buildEnabledAlarm(draft, clock.getTime()));
  };
}
