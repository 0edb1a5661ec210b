import { millisecondsInHour } from 'date-fns/constants';
import { getTranslate } from '../../../shared/i18n';
import type { Reminder } from '../../../shared/navigation';
import type { LocalNotification } from '../../../shared/services';
import { reminderLocales } from '../locales';

/** How long after its time an alarm still counts as ringing. */
export const RINGING_TIMEOUT_MS = millisecondsInHour;

// Long enough for the reconciliation to end before the delivery starts the next one.
const DELIVERY_DELAY_MS = 10_000;

/**
 * Returns the alarms that are pending for the future, but that a change of time zone has moved
 * into the past. Each is due at once: it rings, or after `RINGING_TIMEOUT_MS` is reported as missed.
 */
export function listSkippedAlarms(
  reminders: Reminder[],
  pendingNotifications: LocalNotification[],
  now: number,
): Reminder[] {
  const pastAlarms = reminders.filter(({ kind, time }) => kind === 'alarm' && time <= now);
  return pastAlarms.flatMap((alarm): Reminder[] => {
    const pending = pendingNotifications.find(({ id }) => id === alarm.id);
    if (!pending || pending.time <= now) return [];

    const time = Math.min(pending.time, now + DELIVERY_DELAY_MS);
    if (time - alarm.time < RINGING_TIMEOUT_MS) return [{ ...alarm, time }];
    const body = getTranslate(reminderLocales)('missedAlarm');
    return [{ ...alarm, time, body, kind: 'reminder', canSnooze: false }];
  });
}
