import difference from 'lodash-es/difference';
import sortBy from 'lodash-es/sortBy';
import type { Reminder, ToolContext, ToolDefinition } from '../../../shared/navigation';
import type { LocalNotification } from '../../../shared/services';
import { listSkippedAlarms } from './listSkippedAlarms';
import { listDueAlarmIds } from './scheduledAlarmRepository';

/** The scheduler reloads the queries of this resource after each reconciliation. */
export const REMINDERS_RESOURCE = 'reminders';

const ID_SEPARATOR = '/';

export interface UpcomingReminders {
  /** In order of time. Each id is prefixed with its tool's id, which `getToolId` reads back. */
  reminders: Reminder[];
  /** The tools whose `listReminders` rejected. One tool's failure must not silence the others. */
  failures: { toolId: string; error: unknown }[];
}

export function getToolId(reminderId: string): string {
  return reminderId.split(ID_SEPARATOR)[0];
}

export async function listUpcomingReminders(
  context: ToolContext,
  tools: ToolDefinition[],
  pendingNotifications: LocalNotification[],
): Promise<UpcomingReminders> {
  const reminders: Reminder[] = [];
  const failures: UpcomingReminders['failures'] = [];
  for (const tool of tools) {
    try {
      for (const reminder of (await tool.listReminders?.(context)) ?? []) {
        reminders.push({ ...reminder, id: tool.id + ID_SEPARATOR + reminder.id });
      }
    } catch (error) {
      failures.push({ toolId: tool.id, error });
    }
  }

  // After a move to an earlier time zone, an alarm that has already rung lies in the future again.
  const now = context.services.clock.getTime();
  const pendingIds = pendingNotifications.map(({ id }) => id);
  const deliveredIds = difference(await listDueAlarmIds(context.store.database, now), pendingIds);
  const upcoming = reminders.filter(({ id, time }) => time > now && !deliveredIds.includes(id));
  const skipped = listSkippedAlarms(reminders, pendingNotifications, now);
  return { reminders: sortBy([...skipped, ...upcoming], 'time'), failures };
}
