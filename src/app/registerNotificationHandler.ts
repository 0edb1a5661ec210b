import { applyStoredLanguage } from '../entities/settings';
import { handleNotificationEvent } from '../features/schedule-reminders';
import type { Services } from '../shared/services';
import { TOOLS } from './tools';

/** An entry point calls it, since the system can start the app for an event without any screen. */
export function registerNotificationHandler(services: Services): void {
  services.notifications.subscribeToEvents(async event => {
    await applyStoredLanguage(services);
    await handleNotificationEvent(services, TOOLS, event);
  });
}
