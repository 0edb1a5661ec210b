import { getToolId } from '../../../entities/reminder';
import type { ToolDefinition } from '../../../shared/navigation';
import type { NotificationEvent, Services } from '../../../shared/services';
import { getStorage } from '../../../shared/storage';
import { parseRouteTarget } from './parseRouteTarget';
import { reconcileReminders } from './reconcileReminders';

/** Passes an alarm's button to its tool, then refills the schedule. It needs no mounted screen. */
export async function handleNotificationEvent(
  services: Services,
  tools: ToolDefinition[],
  event: NotificationEvent,
): Promise<void> {
  const context = { services, store: (await getStorage(services)).mainStore };
  if (event.type === 'snooze' || event.type === 'dismiss') {
    const tool = tools.find(({ id }) => id === getToolId(event.notification.id));
    const target = parseRouteTarget(event.notification.targetJson, tools);
    if (target) await tool?.handleAlarmAction?.(context, target, event.type);
  }
  await reconcileReminders(context, tools);
}
