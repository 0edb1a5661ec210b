import type { UseQueryResult } from '@tanstack/react-query';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { listUpcomingReminders, REMINDERS_RESOURCE } from '../../../entities/reminder';
import type {
  Reminder,
  RunningActivity,
  ToolContext,
  ToolDefinition,
} from '../../../shared/navigation';
import { useServices } from '../../../shared/services';
import { useStoreQuery } from '../../../shared/storage';

const LISTED_DAY_COUNT = 7;

export interface Agenda {
  activities: (RunningActivity & { toolId: string })[];
  reminders: Reminder[];
  /** True if a tool failed to list its reminders. */
  isIncomplete: boolean;
}

async function loadAgenda(context: ToolContext, tools: ToolDefinition[]): Promise<Agenda> {
  const pending = await context.services.notifications.listPendingNotifications();
  const { reminders, failures } = await listUpcomingReminders(context, tools, pending);
  const activities: Agenda['activities'] = [];
  for (const tool of tools) {
    const toolActivities = (await tool.listRunningActivities?.(context)) ?? [];
    activities.push(...toolActivities.map(activity => ({ ...activity, toolId: tool.id })));
  }
  return { activities, reminders, isIncomplete: failures.length > 0 };
}

/** The tab stays mounted, so it loads only while `isVisible`. */
export function useAgenda(tools: ToolDefinition[], isVisible: boolean): UseQueryResult<Agenda> {
  const services = useServices();
  return useStoreQuery([REMINDERS_RESOURCE], store => loadAgenda({ services, store }, tools), {
    enabled: isVisible,
    staleTime: 0,
  });
}

/** Phase ends are left out, because their activity's panel represents them. */
export function selectListedReminders(reminders: Reminder[], now: number): Reminder[] {
  return reminders.filter(
    ({ kind, time }) =>
      kind !== 'timer' && time > now && differenceInCalendarDays(time, now) <= LISTED_DAY_COUNT,
  );
}
