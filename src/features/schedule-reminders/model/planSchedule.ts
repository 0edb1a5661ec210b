import { millisecondsInHour } from 'date-fns/constants';
import groupBy from 'lodash-es/groupBy';
import isEqual from 'lodash-es/isEqual';
import sortBy from 'lodash-es/sortBy';
import { getToolId } from '../../../entities/reminder';
import type { Reminder } from '../../../shared/navigation';
import type { LocalNotification } from '../../../shared/services';

/** iOS keeps at most 64 pending notifications, and drops the others without an error. */
export const MAX_PENDING_COUNT = 60;

// Covers all of tomorrow at any time of today.
const PRIORITY_WINDOW_MS = 49 * millisecondsInHour;
const MIN_PRIORITY_COUNT_PER_GROUP = 3;

// Android delivers an inexact alarm up to an hour late, and cancelling it meanwhile would lose it.
const MAX_DELIVERY_DELAY_MS = millisecondsInHour;

interface SchedulePlan {
  /** Every future notification that is to be pending. */
  selected: LocalNotification[];
  /** The part of `selected` that is missing or differs. */
  changed: LocalNotification[];
  obsolete: LocalNotification[];
}

/**
 * Shares `limit` round-robin between the groups of one tool and kind, so that no group starves
 * another. The next two days, and the first few of each group, come before everything else.
 */
function selectReminders(reminders: Reminder[], limit: number, now: number): Reminder[] {
  const groups = groupBy(reminders, ({ id, kind }) => `${getToolId(id)} ${kind}`);
  const candidates = Object.values(groups).flatMap(group =>
    group.map((reminder, index) => {
      const isDeferrable =
        index >= MIN_PRIORITY_COUNT_PER_GROUP && reminder.time > now + PRIORITY_WINDOW_MS;
      return { reminder, index, isDeferrable };
    }),
  );
  return sortBy(candidates, 'isDeferrable', 'index', ({ reminder }) => reminder.time)
    .slice(0, Math.max(0, limit))
    .map(({ reminder }) => reminder);
}

function buildNotification(reminder: Reminder): LocalNotification {
  const { id, time, kind, title, body, target, canSnooze = false } = reminder;
  return { id, time, kind, title, body, canSnooze, targetJson: JSON.stringify(target) };
}

interface ScheduleInput {
  /** In order of time. */
  reminders: Reminder[];
  pending: LocalNotification[];
  /** The pending notifications of these tools stay as they are. */
  failedToolIds: string[];
  now: number;
}

export function planSchedule({
  reminders,
  pending,
  failedToolIds,
  now,
}: ScheduleInput): SchedulePlan {
  const retained = pending.filter(({ id, time }) => {
    const isAwaitingDelivery = time <= now && time > now - MAX_DELIVERY_DELAY_MS;
    return isAwaitingDelivery || failedToolIds.includes(getToolId(id));
  });
  const limit = MAX_PENDING_COUNT - retained.length;
  const selected = selectReminders(reminders, limit, now).map(buildNotification);

  const pendingById = new Map(pending.map(notification => [notification.id, notification]));
  const validIds = new Set([...selected, ...retained].map(({ id }) => id));
  return {
    selected,
    changed: selected.filter(
      notification => !isEqual(notification, pendingById.get(notification.id)),
    ),
    obsolete: pending.filter(({ id }) => !validIds.has(id)),
  };
}
