import type {
  Clock,
  LocalNotification,
  NotificationPermission,
} from '../../../src/shared/services';
import { MemoryNotifications } from '../../standins/memoryNotifications';
import { previewSettings } from '../previewSettings';

const POLL_INTERVAL_MS = 250;
const BANNER_DURATION_MS = 4000;
const BANNER_STYLE = `position: fixed; inset: 8px 8px auto; z-index: 1000; padding: 12px 16px;
  border: 0; border-radius: 16px; background: #333; color: #fff; font: 14px/20px system-ui;
  text-align: left; white-space: pre-line`;

/** Shows each due notification as a banner over the app, for as long as the page is open. */
export class BrowserNotifications extends MemoryNotifications {
  constructor(clock: Clock) {
    super(clock);
    setInterval(async () => {
      for (const notification of await this.deliverDueNotifications()) {
        // An alarm that can be snoozed opens the ringing screen instead.
        if (!notification.canSnooze) this.showBanner(notification);
      }
    }, POLL_INTERVAL_MS);
  }

  override async getPermission(): Promise<NotificationPermission> {
    return previewSettings.getState().notificationPermission;
  }

  /** Acts as a user who allows notifications in the system settings, then returns to the app. */
  override async openSettings(): Promise<void> {
    previewSettings.setState({ notificationPermission: 'granted' });
    document.dispatchEvent(new Event('visibilitychange'));
  }

  private showBanner(notification: LocalNotification): void {
    const banner = document.createElement('button');
    banner.textContent = `${notification.title}\n${notification.body}`;
    banner.style.cssText = BANNER_STYLE;
    banner.onclick = () => {
      banner.remove();
      this.pressNotification(notification);
    };
    document.body.append(banner);
    setTimeout(() => banner.remove(), BANNER_DURATION_MS);
  }
}
