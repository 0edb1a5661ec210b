import { AppRegistry, NativeModules, Platform } from 'react-native';
import notifee, { EventType } from 'react-native-notify-kit';
import { notifications } from '.';

// Only the native module is replaced, so that the library's own validators check each request.
const mockNative = {
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  getConstants: () => ({ ANDROID_API_LEVEL: 36 }),
  cancelAllNotificationsWithIds: jest.fn(),
  createChannels: jest.fn(),
  createTriggerNotification: jest.fn(() => Promise.resolve()),
  getDisplayedNotifications: jest.fn(),
  getInitialNotification: jest.fn(),
  getNotificationSettings: jest.fn(),
  getTriggerNotifications: jest.fn(),
  isChannelBlocked: jest.fn(),
};
jest.mock('react-native/Libraries/Utilities/Platform', () => ({
  __esModule: true,
  default: { OS: 'android', select: options => options.android ?? options.default },
}));

const LABELS = { alarm: 'A', timer: 'T', reminder: 'R', snooze: 'Snooze', dismiss: 'Dismiss' };
const ALARM = {
  id: 'time/1',
  time: Date.parse('2100-01-01T06:00:00.250Z'),
  kind: 'alarm',
  title: 'Tea <b>& toast',
  body: 'once',
  targetJson: '{"name":"Time"}',
  canSnooze: true,
};
const FOREGROUND_SERVICE = { id: 'recording', data: { target: '{"name":"Run"}' } };

const listener = jest.fn();
let emitNativeEvent;
let runTimeZoneTask;

async function scheduleNotification(changes = {}) {
  await notifications.scheduleNotification({ ...ALARM, ...changes });
  const [notification, trigger] = mockNative.createTriggerNotification.mock.lastCall;
  return { notification, trigger };
}

function listCancelledIds() {
  return mockNative.cancelAllNotificationsWithIds.mock.calls.flatMap(([ids]) => ids);
}

beforeAll(() => {
  NativeModules.NotifeeApiModule = mockNative;
  const onBackgroundEvent = jest.spyOn(notifee, 'onBackgroundEvent');
  const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask');
  notifications.subscribeToEvents(listener);
  [emitNativeEvent] = onBackgroundEvent.mock.lastCall;
  runTimeZoneTask = registerHeadlessTask.mock.lastCall[1]();
});

beforeEach(async () => {
  jest.clearAllMocks();
  Platform.OS = 'android';
  mockNative.getDisplayedNotifications.mockResolvedValue([]);
  await notifications.setLabels(LABELS);
});

it.each(['alarm', 'timer', 'reminder'])('reads back a pending %s unchanged', async kind => {
  mockNative.getTriggerNotifications.mockResolvedValue([await scheduleNotification({ kind })]);
  expect(await notifications.listPendingNotifications()).toEqual([{ ...ALARM, kind }]);
});

it('escapes the title, which Android renders as HTML', async () => {
  expect((await scheduleNotification()).notification.title).toBe('Tea &lt;b&gt;&amp; toast');
});

it('still schedules a notification whose time has just passed', async () => {
  const time = Date.now() - 1;
  expect((await scheduleNotification({ time })).trigger.timestamp).toBeGreaterThan(time);
});

it('rounds the time up to a whole second on iOS', async () => {
  Platform.OS = 'ios';
  expect((await scheduleNotification()).trigger.timestamp).toBe(ALARM.time + 750);
});

it.each([
  [-1, 1, false, 'denied'],
  [0, 0, false, 'denied'],
  [1, 1, true, 'channelBlocked'],
  [1, 0, false, 'inexact'],
  [1, -1, false, 'granted'],
])(
  'maps authorization %d, alarm setting %d and blocked channel %s to %s',
  async (authorizationStatus, alarm, isBlocked, expected) => {
    mockNative.getNotificationSettings.mockResolvedValue({
      authorizationStatus,
      android: { alarm },
    });
    mockNative.isChannelBlocked.mockResolvedValue(isBlocked);
    expect(await notifications.getPermission()).toBe(expected);
  },
);

it.each([
  ['ACTION_PRESS', { id: 'snooze' }, 'snooze'],
  ['ACTION_PRESS', { id: 'dismiss' }, 'dismiss'],
  ['DISMISSED', undefined, 'dismiss'],
  ['DELIVERED', undefined, 'delivery'],
])('maps %s with action %j to %s', async (typeName, pressAction, expectedType) => {
  const { notification } = await scheduleNotification();
  await emitNativeEvent({ type: EventType[typeName], detail: { notification, pressAction } });
  expect(listener.mock.calls).toEqual([[{ type: expectedType, notification: ALARM }]]);
});

it('reports a time-zone change', async () => {
  await runTimeZoneTask();
  expect(listener).toHaveBeenCalledWith({ type: 'timeZoneChange' });
});

it("leaves a foreground service's notification when it clears alarms", async () => {
  const displayed = [{ notification: FOREGROUND_SERVICE }, await scheduleNotification()];
  mockNative.getDisplayedNotifications.mockResolvedValue(displayed);
  await notifications.clearDeliveredAlarms();
  expect(listCancelledIds()).toEqual([ALARM.id]);
});

it("removes a timer's previous notification on delivery", async () => {
  const previous = await scheduleNotification({
    kind: 'timer',
    id: 'previous',
    time: ALARM.time - 1,
  });
  const current = await scheduleNotification({ kind: 'timer' });
  mockNative.getDisplayedNotifications.mockResolvedValue([previous, current]);
  await emitNativeEvent({ type: EventType.DELIVERED, detail: current });
  expect(listCancelledIds()).toEqual(['previous']);
});

describe('subscribeToPresses', () => {
  async function waitForPress() {
    let unsubscribe;
    const targetJson = await new Promise(resolve => {
      unsubscribe = notifications.subscribeToPresses(resolve);
    });
    unsubscribe();
    return targetJson;
  }

  it('reports the press that launched the app', async () => {
    const { notification } = await scheduleNotification();
    const { pressAction } = notification.android;
    mockNative.getInitialNotification.mockResolvedValue({ notification, pressAction });
    expect(await waitForPress()).toBe(ALARM.targetJson);
  });

  it("reports an earlier press on a foreground service's notification", async () => {
    await emitNativeEvent({ type: EventType.PRESS, detail: { notification: FOREGROUND_SERVICE } });
    expect(await waitForPress()).toBe('{"name":"Run"}');
  });
});
