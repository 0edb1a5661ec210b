import { Platform } from 'react-native';
import Geolocation, { type GeoPosition } from 'react-native-geolocation-service';
import notifee from 'react-native-notify-kit';
import { location } from '.';

jest.mock('react-native-geolocation-service', () => ({
  getCurrentPosition: jest.fn(),
  watchPosition: jest.fn(() => 0),
  clearWatch: jest.fn(),
}));
jest.mock('react-native-notify-kit', () => jest.requireActual('react-native-notify-kit/jest-mock'));

const COORDS = { latitude: 51.5, longitude: 0.1, accuracy: 4, speed: 3, altitude: 0, heading: 0 };
const POSITION: GeoPosition = { coords: COORDS, timestamp: 1000.4 };
const NOTICE = { channelName: 'Runs', title: 'Run', body: 'Tap', targetJson: '{"name":"Run"}' };

function queueError(code: number) {
  jest
    .mocked(Geolocation.getCurrentPosition)
    .mockImplementationOnce((_onPosition, onError) => onError?.({ code, message: '' }));
}

function watchOnce(position: GeoPosition) {
  const listener = jest.fn();
  location.watchPosition(listener);
  jest.mocked(Geolocation.watchPosition).mock.calls[0][0](position);
  return listener.mock.calls[0][0];
}

beforeEach(() => jest.clearAllMocks());

it('does not retry a denied request', async () => {
  queueError(1);
  expect(await location.getCurrentPosition()).toEqual({ status: 'denied' });
});

it('falls back to satellites when network positioning times out', async () => {
  queueError(3);
  jest
    .mocked(Geolocation.getCurrentPosition)
    .mockImplementationOnce(onPosition => onPosition(POSITION));
  expect(await location.getCurrentPosition()).toMatchObject({ status: 'located' });
  expect(jest.mocked(Geolocation.getCurrentPosition).mock.calls[1][2]).toMatchObject({
    enableHighAccuracy: true,
    forceLocationManager: true,
  });
});

it.each([
  [2, 'unavailable'],
  [3, 'timeout'],
  [5, 'unavailable'],
  [-1, 'unavailable'],
])('maps error code %i to %s', async (code, status) => {
  queueError(code);
  queueError(code);
  expect(await location.getCurrentPosition()).toEqual({ status });
});

it('rounds the fractional timestamp of iOS', () => {
  expect(watchOnce(POSITION).fix.time).toBe(1000);
});

it.each<GeoPosition>([
  { ...POSITION, coords: { ...COORDS, speed: -1 } },
  { ...POSITION, coords: { ...COORDS, speed: 0 }, provider: 'network' },
])('reports an unmeasured speed as null (%#)', position => {
  expect(watchOnce(position).fix.speedMetersPerSecond).toBeNull();
});

it('treats a negative accuracy as unbounded', () => {
  const position = { ...POSITION, coords: { ...COORDS, accuracy: -1 } };
  expect(watchOnce(position).fix.accuracyMeters).toBe(Infinity);
});

it('clears the first watch, whose id is 0', () => {
  location.watchPosition(jest.fn())();
  expect(Geolocation.clearWatch).toHaveBeenCalledWith(0);
});

it('shows no tracking notification on iOS', async () => {
  await location.startBackgroundTracking(NOTICE);
  expect(notifee.displayNotification).not.toHaveBeenCalled();
});

describe('on Android', () => {
  beforeEach(() => jest.replaceProperty(Platform, 'OS', 'android'));
  afterEach(() => location.stopBackgroundTracking());

  it('starts a location service whose notification carries the target', async () => {
    await location.startBackgroundTracking(NOTICE);
    expect(jest.mocked(notifee.displayNotification).mock.calls[0][0]).toMatchObject({
      data: { target: NOTICE.targetJson },
      android: { asForegroundService: true, foregroundServiceTypes: [8] },
    });
  });

  it('ends the headless task with the service', async () => {
    await location.startBackgroundTracking(NOTICE);
    const task = jest.mocked(notifee.registerForegroundService).mock.calls[0][0]({});
    await location.stopBackgroundTracking();
    await expect(task).resolves.toBeUndefined();
  });

  it('does not stop a service that never started', async () => {
    await location.stopBackgroundTracking();
    expect(notifee.stopForegroundService).not.toHaveBeenCalled();
  });
});
