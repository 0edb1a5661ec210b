import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';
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

export type ToolActivity = RunningActivity & { toolId: string };

export interface Schedule {
  reminders: Reminder[];
  /** True if a tool failed to list its reminders. */
  isIncomplete: boolean;
}

async function loadSchedule(context: ToolContext, tools: ToolDefinition[]): Promise<Schedule> {
  const pending = await context.services.notifications.listPendingNotifications();
  const { reminders, failures } = await listUpcomingReminders(context, tools, pending);
  return { reminders, isIncomplete: failures.length > 0 };
}

async function listActivities(
  context: ToolContext,
  tools: ToolDefinition[],
): Promise<ToolActivity[]> {
  const activities: ToolActivity[] = [];
  for (const tool of tools) {
    const toolActivities = (await tool.listRunningActivities?.(context)) ?? [];
    activities.push(...toolActivities.map(activity => ({ ...activity, toolId: tool.id })));
  }
  return activities;
}

/** The tab stays mounted, so it loads only while `isVisible`. */
export function useSchedule(tools: ToolDefinition[], isVisible: boolean): UseQueryResult<Schedule> {
  const services = useServices();
  return useStoreQuery([REMINDERS_RESOURCE], store => loadSchedule({ services, store }, tools), {
    enabled: isVisible,
    staleTime: 0,
  });
}

/**
 * Also loads while the tab is hidden, so that a new panel does not push visible rows down.
 * `isVisible` is part of the key, because a timer ends without any write.
 */
export function useActivities(
  tools: ToolDefinition[],
  isVisible: boolean,
): UseQueryResult<ToolActivity[]> {
  const services = useServices();
  return useStoreQuery(
    [REMINDERS_RESOURCE, 'activities', isVisible],
    store => listActivities({ services, store }, tools),
    { placeholderData: keepPreviousData },
  );
}

/** Phase ends are left out, because their activity's panel represents them. */
export function selectListedReminders(reminders: Reminder[], now: number): Reminder[] {
  return reminders.filter(
    ({ kind, time }) =>
      kind !== 'timer' && time > now && differenceInCalendarDays(time, now) <= LISTED_DAY_COUNT,
  );
}
