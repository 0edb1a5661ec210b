export const NOTIFICATION_KINDS = ['alarm', 'timer', 'reminder'] as const;

export type NotificationKind = (typeof NOTIFICATION_KINDS)[number];

export type AlarmAction = 'snooze' | 'dismiss';

/** 'channelBlocked' (one kind is switched off) and 'inexact' (delivery can be late) are Android's. */
export type NotificationPermission = 'granted' | 'denied' | 'channelBlocked' | 'inexact';

/** The names of the kinds in the system settings, and the titles of an alarm's buttons. */
export type NotificationLabels = Record<NotificationKind | AlarmAction, string>;

export interface LocalNotification {
  id: string;
  /** Milliseconds since the Unix epoch. */
  time: number;
  kind: NotificationKind;
  title: string;
  body: string;
  /** JSON of a `RouteTarget`. */
  targetJson: string;
  canSnooze: boolean;
}

/** iOS reports 'delivery' only in the foreground, and never reports 'timeZoneChange'. */
export type NotificationEvent =
  { type: 'delivery' | AlarmAction; notification: LocalNotification } | { type: 'timeZoneChange' };

export type NotificationListener = (event: NotificationEvent) => Promise<void> | void;

/** Notifications that the phone delivers by itself. Only the reminder scheduler creates them. */
export interface Notifications {
  /** Never prompts. A permission that has not been requested yet is 'denied'. */
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  /** Opens the page of the system settings that lifts `permission`. */
  openSettings(permission: NotificationPermission): Promise<void>;
  /** Must precede `scheduleNotification`. */
  setLabels(labels: NotificationLabels): Promise<void>;
  listPendingNotifications(): Promise<LocalNotification[]>;
  /** Replaces a pending notification with the same id. */
  scheduleNotification(notification: LocalNotification): Promise<void>;
  cancelPendingNotification(id: string): Promise<void>;
  /** Removes the delivered notifications of kind 'alarm', which ends their sound. */
  clearDeliveredAlarms(): Promise<void>;
  /** Listeners are awaited in the order of subscription, also while the app has no screen. */
  subscribeToEvents(listener: NotificationListener): () => void;
  /** Reports a press on any of the app's notifications, including the one that launched it. */
  subscribeToPresses(listener: (targetJson: string) => void): () => void;
}
