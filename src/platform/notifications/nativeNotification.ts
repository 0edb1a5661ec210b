import escape from 'lodash-es/escape';
import { Platform } from 'react-native';
import {
  AlarmType,
  AndroidCategory,
  AndroidImportance,
  AndroidVisibility,
  TriggerType,
  type AndroidChannel,
  type IOSNotificationCategory,
  type Notification,
  type TimestampTrigger,
} from 'react-native-notify-kit';
import { z } from 'zod';
import {
  NOTIFICATION_KINDS,
  type AlarmAction,
  type LocalNotification,
  type NotificationKind,
  type NotificationLabels,
} from '../../shared/services';

// The library rejects a timestamp that is not in the future.
const MIN_TRIGGER_DELAY_MS = 500;

interface KindOptions {
  iosSound: string;
  category: AndroidCategory;
  alert: Pick<AndroidChannel, 'sound' | 'vibrationPattern' | 'visibility'>;
}

const OPTIONS_BY_KIND: Record<NotificationKind, KindOptions> = {
  alarm: {
    iosSound: 'alarm.wav',
    category: AndroidCategory.ALARM,
    alert: { sound: 'alarm', vibrationPattern: [400, 800], visibility: AndroidVisibility.PUBLIC },
  },
  timer: {
    iosSound: 'chime.wav',
    category: AndroidCategory.ALARM,
    alert: { sound: 'chime', vibrationPattern: [50, 500], visibility: AndroidVisibility.PUBLIC },
  },
  reminder: {
    iosSound: 'default',
    category: AndroidCategory.REMINDER,
    alert: { sound: 'default', visibility: AndroidVisibility.PRIVATE },
  },
};

const ACTIONS_BY_CATEGORY = {
  plain: [],
  dismissible: ['dismiss'],
  snoozable: ['snooze', 'dismiss'],
} satisfies Record<string, AlarmAction[]>;

const dataSchema = z.object({
  kind: z.enum(NOTIFICATION_KINDS),
  time: z.coerce.number(),
  title: z.string(),
  body: z.string(),
  canSnooze: z.stringbool(),
  target: z.string(),
});

/** The library renders a title and a body as HTML on Android. */
function escapeText(text: string): string {
  return Platform.OS === 'android' ? escape(text) : text;
}

function getCategoryId({ kind, canSnooze }: LocalNotification): keyof typeof ACTIONS_BY_CATEGORY {
  if (kind !== 'alarm') return 'plain';
  return canSnooze ? 'snoozable' : 'dismissible';
}

/** The patched library plays the channel with the id 'alarm' at the alarm volume. */
export function buildChannels(labels: NotificationLabels): AndroidChannel[] {
  return NOTIFICATION_KINDS.map(kind => ({
    ...OPTIONS_BY_KIND[kind].alert,
    id: kind,
    name: labels[kind],
    importance: AndroidImportance.HIGH,
  }));
}

export function buildCategories(labels: NotificationLabels): IOSNotificationCategory[] {
  return Object.entries(ACTIONS_BY_CATEGORY).map(([id, actions]) => ({
    id,
    actions: actions.map(action => ({ id: action, title: labels[action] })),
  }));
}

export function buildNativeNotification(
  notification: LocalNotification,
  labels: NotificationLabels,
): Notification {
  const { id, time, kind, title, body, targetJson, canSnooze } = notification;
  const { iosSound, category, alert } = OPTIONS_BY_KIND[kind];
  const categoryId = getCategoryId(notification);
  return {
    id,
    title: escapeText(title),
    body: escapeText(body),
    data: {
      kind,
      title,
      body,
      time: String(time),
      canSnooze: String(canSnooze),
      target: targetJson,
    },
    android: {
      // Android 7 has no channels, and reads these options from the notification.
      ...alert,
      importance: AndroidImportance.HIGH,
      channelId: kind,
      category,
      smallIcon: 'ic_notification',
      showTimestamp: true,
      loopSound: kind === 'alarm',
      lightUpScreen: kind === 'alarm',
      pressAction: { id: 'default', launchActivity: 'default' },
      actions: ACTIONS_BY_CATEGORY[categoryId].map(action => ({
        title: labels[action],
        pressAction: { id: action },
      })),
    },
    ios: {
      categoryId,
      sound: iosSound,
      interruptionLevel: kind === 'reminder' ? 'active' : 'timeSensitive',
      foregroundPresentationOptions: { banner: true, list: true, sound: true },
    },
  };
}

export function buildTrigger({ kind, time }: LocalNotification, now: number): TimestampTrigger {
  const timestamp = Math.max(time, now + MIN_TRIGGER_DELAY_MS);
  return {
    type: TriggerType.TIMESTAMP,
    // iOS drops the milliseconds, which would deliver before `time`.
    timestamp: Platform.OS === 'ios' ? Math.ceil(timestamp / 1000) * 1000 : timestamp,
    alarmManager: {
      // Doze rate-limits every type except an alarm clock.
      type:
        kind === 'reminder' ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE : AlarmType.SET_ALARM_CLOCK,
    },
  };
}

/** Returns null for a notification that `buildNativeNotification` did not build. */
export function parseNativeNotification({ id, data }: Notification): LocalNotification | null {
  const result = dataSchema.safeParse(data);
  if (id === undefined || !result.success) return null;
  const { target, ...fields } = result.data;
  return { ...fields, id, targetJson: target };
}
