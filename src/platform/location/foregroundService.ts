import { Platform } from 'react-native';
import notifee, { AndroidForegroundServiceType, AndroidImportance } from 'react-native-notify-kit';
import type { TrackingNotice } from '../../shared/services';

const TRACKING_ID = 'tracking';

let isRunning = false;
let resolveServiceTask: (() => void) | null = null;

/** The headless task that keeps JavaScript running for as long as the service does. */
function runServiceTask(): Promise<void> {
  return new Promise(resolve => {
    if (isRunning) resolveServiceTask = resolve;
    else resolve();
  });
}

/** iOS needs no service: its `location` background mode keeps every watch running. */
export async function startForegroundService(notice: TrackingNotice): Promise<void> {
  if (Platform.OS !== 'android') return;
  // The service is START_NOT_STICKY, so the system never starts it before this registration.
  notifee.registerForegroundService(runServiceTask);
  await notifee.createChannel({
    id: TRACKING_ID,
    name: notice.channelName,
    importance: AndroidImportance.LOW,
  });
  isRunning = true;
  await notifee.displayNotification({
    id: TRACKING_ID,
    title: notice.title,
    body: notice.body,
    data: { target: notice.targetJson },
    android: {
      channelId: TRACKING_ID,
      asForegroundService: true,
      foregroundServiceTypes: [AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_LOCATION],
      ongoing: true,
      autoCancel: false,
      onlyAlertOnce: true,
      smallIcon: 'ic_notification',
      pressAction: { id: 'default', launchActivity: 'default' },
    },
  });
}

export async function stopForegroundService(): Promise<void> {
  // The library stops the service by starting it, which Android 14 refuses without the permission.
  if (!isRunning) return;
  isRunning = false;
  await notifee.stopForegroundService();
  resolveServiceTask?.();
  resolveServiceTask = null;
}
