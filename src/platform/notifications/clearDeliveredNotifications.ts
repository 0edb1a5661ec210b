import notifee from 'react-native-notify-kit';
import type { LocalNotification } from '../../shared/services';
import { parseNativeNotification } from './nativeNotification';

/** Removes the scheduler's delivered notifications that match `predicate`, and no others. */
export async function clearDeliveredNotifications(
  predicate: (notification: LocalNotification) => boolean,
): Promise<void> {
  for (const displayed of await notifee.getDisplayedNotifications()) {
    const notification = parseNativeNotification(displayed.notification);
    if (notification && predicate(notification)) {
      await notifee.cancelDisplayedNotification(notification.id);
    }
  }
}
