import sortBy from 'lodash-es/sortBy';
import type {
  AlarmAction,
  Clock,
  LocalNotification,
  NotificationEvent,
  NotificationLabels,
  NotificationListener,
  NotificationPermission,
  Notifications,
} from '../../src/shared/services';

/** A phone's notification centre. It outlives the app's process, as the real one does. */
export class MemoryNotifications implements Notifications {
  readonly pending = new Map<string, LocalNotification>();
  delivered: LocalNotification[] = [];
  permission: NotificationPermission = 'granted';
  permissionRequestCount = 0;
  openedSettings: NotificationPermission | null = null;
  labels: NotificationLabels | null = null;

  private readonly clock: Clock;
  private readonly eventListeners = new Set<NotificationListener>();
  private pressListener: ((targetJson: string) => void) | null = null;
  private unreportedTargetJson: string | null = null;

  constructor(clock: Clock) {
    this.clock = clock;
  }

  async getPermission(): Promise<NotificationPermission> {
    return this.permission;
  }

  requestPermission(): Promise<NotificationPermission> {
    this.permissionRequestCount += 1;
    return this.getPermission();
  }

  async openSettings(permission: NotificationPermission): Promise<void> {
    this.openedSettings = permission;
  }

  async setLabels(labels: NotificationLabels): Promise<void> {
    this.labels = labels;
  }

  async listPendingNotifications(): Promise<LocalNotification[]> {
    return sortBy([...this.pending.values()], 'time');
  }

  async scheduleNotification(notification: LocalNotification): Promise<void> {
    this.pending.set(notification.id, notification);
  }

  async cancelPendingNotification(id: string): Promise<void> {
    this.pending.delete(id);
  }

  async clearDeliveredAlarms(): Promise<void> {
    this.delivered = this.delivered.filter(({ kind }) => kind !== 'alarm');
  }

  subscribeToEvents(listener: NotificationListener): () => void {
    this.eventListeners.add(listener);
    return () => this.eventListeners.delete(listener);
  }

  subscribeToPresses(listener: (targetJson: string) => void): () => void {
    this.pressListener = listener;
    Promise.resolve().then(() => this.flushPress());
    return () => {
      this.pressListener = null;
    };
  }

  /** Delivers and returns the pending notifications whose time the clock has reached. */
  async deliverDueNotifications(): Promise<LocalNotification[]> {
    const pending = await this.listPendingNotifications();
    const due = pending.filter(({ time }) => time <= this.clock.getTime());
    for (const { id } of due) this.pending.delete(id);
    this.delivered.push(...due);
    for (const notification of due) await this.emitEvent({ type: 'delivery', notification });
    return due;
  }

  pressNotification({ targetJson }: Pick<LocalNotification, 'targetJson'>): void {
    this.unreportedTargetJson = targetJson;
    this.flushPress();
  }

  pressAction(notification: LocalNotification, action: AlarmAction): Promise<void> {
    this.delivered = this.delivered.filter(({ id }) => id !== notification.id);
    return this.emitEvent({ type: action, notification });
  }

  async emitEvent(event: NotificationEvent): Promise<void> {
    for (const listener of [...this.eventListeners]) await listener(event);
  }

  private flushPress(): void {
    if (this.pressListener === null || this.unreportedTargetJson === null) return;
    this.pressListener(this.unreportedTargetJson);
    this.unreportedTargetJson = null;
  }
}
