import { Linking, Platform } from 'react-native';
import notifee, {
  AndroidNotificationSetting,
  AuthorizationStatus,
  type NotificationSettings,
} from 'react-native-notify-kit';
import {
  NOTIFICATION_KINDS,
  type NotificationLabels,
  type NotificationPermission,
  type Notifications,
} from '../../shared/services';
import { clearDeliveredNotifications } from './clearDeliveredNotifications';
import {
  buildCategories,
  buildChannels,
  buildNativeNotification,
  buildTrigger,
  parseNativeNotification,
} from './nativeNotification';
import { subscribeToEvents, subscribeToPresses } from './notificationEvents';

let currentLabels: NotificationLabels | null = null;

async function resolvePermission(settings: NotificationSettings): Promise<NotificationPermission> {
  if (settings.authorizationStatus !== AuthorizationStatus.AUTHORIZED) return 'denied';
  for (const kind of NOTIFICATION_KINDS) {
    if (await notifee.isChannelBlocked(kind)) return 'channelBlocked';
  }
  return settings.android.alarm === AndroidNotificationSetting.DISABLED ? 'inexact' : 'granted';
}

export const notifications: Notifications = {
  getPermission: async () => resolvePermission(await notifee.getNotificationSettings()),
  requestPermission: async () => resolvePermission(await notifee.requestPermission()),
  openSettings(permission) {
    if (Platform.OS === 'ios') return Linking.openSettings();
    return permission === 'inexact'
      ? notifee.openAlarmPermissionSettings()
      : notifee.openNotificationSettings();
  },
  async setLabels(labels) {
    await notifee.createChannels(buildChannels(labels));
    await notifee.setNotificationCategories(buildCategories(labels));
    currentLabels = labels;
  },
  async listPendingNotifications() {
    const triggers = await notifee.getTriggerNotifications();
    return triggers.flatMap(({ notification }) => parseNativeNotification(notification) ?? []);
  },
  async scheduleNotification(notification) {
    if (currentLabels === null) throw new Error('setLabels must precede scheduleNotification');
    await notifee.createTriggerNotification(
      buildNativeNotification(notification, currentLabels),
      buildTrigger(notification, Date.now()),
    );
  },
  cancelPendingNotification: id => notifee.cancelTriggerNotification(id),
  clearDeliveredAlarms: () => clearDeliveredNotifications(({ kind }) => kind === 'alarm'),
  subscribeToEvents,
  subscribeToPresses,
};
