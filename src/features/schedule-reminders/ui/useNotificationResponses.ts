import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { REMINDERS_RESOURCE } from '../../../entities/reminder';
import { useOpenRoute, useTools } from '../../../shared/navigation';
import { useServices } from '../../../shared/services';
import { useDataStore } from '../../../shared/storage';
import { parseRouteTarget } from '../model/parseRouteTarget';

/** Opens a pressed or ringing notification's screen, and reloads what an event has changed. */
export function useNotificationResponses(): void {
  const { notifications } = useServices();
  const { id: storeId } = useDataStore();
  const queryClient = useQueryClient();
  const tools = useTools();
  const openRoute = useOpenRoute();

  useEffect(() => {
    function openTarget(targetJson: string): void {
      const target = parseRouteTarget(targetJson, tools);
      if (target) openRoute(target);
    }

    const unsubscribeFromPresses = notifications.subscribeToPresses(openTarget);
    const unsubscribeFromEvents = notifications.subscribeToEvents(event => {
      const isDelivery = event.type === 'delivery';
      if (isDelivery && event.notification.canSnooze) openTarget(event.notification.targetJson);
      // An alarm's button writes to its tool's tables, and a time zone changes every local date.
      const queryKey = isDelivery ? [storeId, REMINDERS_RESOURCE] : [storeId];
      queryClient.invalidateQueries({ queryKey });
    });
    return () => {
      unsubscribeFromPresses();
      unsubscribeFromEvents();
    };
  }, [notifications, openRoute, queryClient, storeId, tools]);
}
