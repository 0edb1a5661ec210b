import { Platform } from 'react-native';
import CompassHeading from 'react-native-compass-heading';
import { heading } from './heading';

jest.mock('react-native-compass-heading', () => ({
  start: jest.fn(),
  stop: jest.fn(),
  hasCompass: jest.fn(),
}));

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  CompassHeading.hasCompass.mockResolvedValue(true);
});

afterEach(() => jest.useRealTimers());

async function startWatch(platform: 'android' | 'ios') {
  jest.replaceProperty(Platform, 'OS', platform);
  const listener = jest.fn();
  const stopWatch = heading.watchHeading(listener);
  await jest.advanceTimersByTimeAsync(0);
  return { listener, stopWatch };
}

it.each([
  ['ios', 12],
  ['android', null],
] as const)('reports a reading on %s', async (platform, errorDegrees) => {
  const { listener } = await startWatch(platform);
  CompassHeading.start.mock.lastCall[1]({ heading: 84, accuracy: 12 });
  jest.runAllTimers();
  expect(listener.mock.calls).toEqual([[{ magneticDegrees: 84, errorDegrees }]]);
});

it('reports null on Android without a magnetometer', async () => {
  CompassHeading.hasCompass.mockResolvedValue(false);
  expect((await startWatch('android')).listener.mock.calls).toEqual([[null]]);
});

it('reports null if the sensor fails to start', async () => {
  CompassHeading.start.mockRejectedValueOnce(new Error('failed_start'));
  expect((await startWatch('android')).listener.mock.calls).toEqual([[null]]);
});

it('reports null if iOS sends no event before the timeout', async () => {
  const { listener } = await startWatch('ios');
  jest.runAllTimers();
  expect(listener.mock.calls).toEqual([[null]]);
});

it('stops the sensor when the watch ends', async () => {
  (await startWatch('ios')).stopWatch();
  expect(CompassHeading.stop).toHaveBeenCalledTimes(1);
});

it('does not start the sensor if the watch ends during the hardware check', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  heading.watchHeading(jest.fn())();
  await jest.runAllTimersAsync();
  expect(CompassHeading.start).not.toHaveBeenCalled();
});
