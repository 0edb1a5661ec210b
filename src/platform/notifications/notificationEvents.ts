import once from 'lodash-es/once';
import pLimit from 'p-limit';
import { AppRegistry, Platform } from 'react-native';
import notifee, { EventType, type Event, type Notification } from 'react-native-notify-kit';
import type { NotificationEvent, NotificationListener } from '../../shared/services';
import { clearDeliveredNotifications } from './clearDeliveredNotifications';
import { parseNativeNotification } from './nativeNotification';

// Started by the receiver that the library's patch adds.
const TIME_ZONE_TASK_NAME = 'app.notifee.time-zone-change';

const eventListeners = new Set<NotificationListener>();
let pressListener: ((targetJson: string) => void) | null = null;
let unreportedTargetJson: string | null = null;

/** Calls the listeners one at a time. One that rejects does not stop the later ones. */
async function emitEvent(event: NotificationEvent): Promise<void> {
  const enqueue = pLimit(1);
  await Promise.all([...eventListeners].map(listener => enqueue(listener, event)));
}

function flushPress(): void {
  if (pressListener === null || unreportedTargetJson === null) return;
  pressListener(unreportedTargetJson);
  unreportedTargetJson = null;
}

/** A press can arrive before the app has mounted, so it is kept until there is a listener. */
function queuePress({ data }: Notification): void {
  if (typeof data?.target === 'string') unreportedTargetJson = data.target;
  flushPress();
}

async function handleNativeEvent({ type, detail }: Event): Promise<void> {
  if (!detail.notification) return;
  if (type === EventType.PRESS) return queuePress(detail.notification);

  const notification = parseNativeNotification(detail.notification);
  if (notification === null) return;
  if (type === EventType.DELIVERED) {
    // Android stops showing an app's notifications at 50, which one interval session can reach.
    await clearDeliveredNotifications(
      ({ kind, targetJson, time }) =>
        kind === 'timer' && targetJson === notification.targetJson && time < notification.time,
    );
    await emitEvent({ type: 'delivery', notification });
  }
  const isAction = type === EventType.ACTION_PRESS || type === EventType.DISMISSED;
  if (isAction && notification.kind === 'alarm') {
    const action = detail.pressAction?.id === 'snooze' ? 'snooze' : 'dismiss';
    await emitEvent({ type: action, notification });
  }
}

const registerNativeHandlers = once(() => {
  notifee.onBackgroundEvent(handleNativeEvent);
  notifee.onForegroundEvent(handleNativeEvent);
  AppRegistry.registerHeadlessTask(
    TIME_ZONE_TASK_NAME,
    () => () => emitEvent({ type: 'timeZoneChange' }),
  );
});

/** iOS queues the launching press as an event. Android can emit it before JavaScript listens. */
const queueLaunchPress = once(async () => {
  const launch = Platform.OS === 'android' ? await notifee.getInitialNotification() : null;
  if (launch?.pressAction?.id === 'default') queuePress(launch.notification);
});

export function subscribeToEvents(listener: NotificationListener): () => void {
  registerNativeHandlers();
  eventListeners.add(listener);
  return () => eventListeners.delete(listener);
}

export function subscribeToPresses(listener: (targetJson: string) => void): () => void {
  registerNativeHandlers();
  pressListener = listener;
  queueLaunchPress().finally(flushPress);
  return () => {
    if (pressListener === listener) pressListener = null;
  };
}
