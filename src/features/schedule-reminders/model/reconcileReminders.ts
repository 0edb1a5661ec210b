import pLimit from 'p-limit';
import { listUpcomingReminders, saveScheduledAlarms } from '../../../entities/reminder';
import { getTranslate } from '../../../shared/i18n';
import type { ToolContext, ToolDefinition } from '../../../shared/navigation';
import type { LocalNotification, Notifications } from '../../../shared/services';
import { schedulerLocales } from '../locales';
import { planSchedule } from './planSchedule';

// Overlapping runs could apply an older plan after a newer one.
const enqueue = pLimit(1);

function isAlarm({ kind }: LocalNotification): boolean {
  return kind === 'alarm';
}

async function scheduleNotifications(
  notifications: Notifications,
  changed: LocalNotification[],
): Promise<void> {
  // iOS can reject a request without permission. A grant triggers the next reconciliation.
  if (changed.length === 0 || (await notifications.getPermission()) === 'denied') return;
  const t = getTranslate(schedulerLocales);
  await notifications.setLabels({
    alarm: t('channel.alarm'),
    timer: t('channel.timer'),
    reminder: t('channel.reminder'),
    snooze: t('snooze'),
    dismiss: t('dismiss'),
  });
  await Promise.all(changed.map(notification => notifications.scheduleNotification(notification)));
}

/** Makes the pending notifications match the tools' stored data, changing only what differs. */
export function reconcileReminders(context: ToolContext, tools: ToolDefinition[]): Promise<void> {
  const { clock, notifications } = context.services;
  return enqueue(async () => {
    const pending = await notifications.listPendingNotifications();
    const { reminders, failures } = await listUpcomingReminders(context, tools, pending);
    const failedToolIds = failures.map(({ toolId }) => toolId);
    const now = clock.getTime();
    const { selected, changed, obsolete } = planSchedule({
      reminders,
      pending,
      failedToolIds,
      now,
    });

    await Promise.all(obsolete.map(({ id }) => notifications.cancelPendingNotification(id)));
    await scheduleNotifications(notifications, changed);
    if ([...changed, ...obsolete].some(isAlarm)) {
      await saveScheduledAlarms(context.store.database, selected.filter(isAlarm), now);
    }
    if (failures.length > 0) throw failures[0].error;
  });
}
