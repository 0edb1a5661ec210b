import { act, waitFor } from '@testing-library/react-native';
import type { LocalNotification } from '../../src/shared/services';
import type { TestDevice } from './testDevice';

/** Waits until the scheduler has left `expectedCount` notifications pending. */
export async function waitForPendingCount(
  device: TestDevice,
  expectedCount: number,
): Promise<void> {
  await waitFor(() => {
    const { size } = device.notifications.pending;
    if (size !== expectedCount) throw new Error(`${size} pending, expectedCount ${expectedCount}`);
  });
}

/** Advances the clock by `durationMs`, and returns the notifications that the phone delivers. */
export function deliverAfter(device: TestDevice, durationMs: number): Promise<LocalNotification[]> {
  return Promise.resolve(
    act(() => {
      device.clock.advanceTime(durationMs);
      return device.notifications.deliverDueNotifications();
    }),
  );
}
