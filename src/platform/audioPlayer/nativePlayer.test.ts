import TrackPlayer from 'react-native-track-player';
import { audioPlayer } from '.';
import { createNativePlayer } from './nativePlayer';

jest.mock('react-native-track-player', () => {
  const identityEnum = new Proxy({}, { get: (_target, name) => name });
  const methodNames = [
    'addEventListener',
    'load',
    'play',
    'seekTo',
    'setRate',
    'setupPlayer',
    'updateOptions',
  ];
  return {
    __esModule: true,
    default: Object.fromEntries(methodNames.map(name => [name, jest.fn()])),
    AppKilledPlaybackBehavior: identityEnum,
    Capability: identityEnum,
    Event: identityEnum,
    State: identityEnum,
  };
});

const ITEM = { uri: 'file:///a.m4a', title: 'A', durationSec: 90, startPositionSec: 30, rate: 1.5 };
const listener = jest.fn();

function emitNativeEvent(name, payload) {
  new Map(TrackPlayer.addEventListener.mock.calls).get(name)(payload);
}

beforeEach(() => jest.resetAllMocks());

it.each([
  ['PlaybackQueueEnded', {}, { type: 'ended' }],
  ['PlaybackError', {}, { type: 'failed' }],
  [
    'PlaybackPlayWhenReadyChanged',
    { playWhenReady: false },
    { type: 'playingChanged', isPlaying: false },
  ],
  ['RemotePlayPause', undefined, { type: 'remoteCommand', command: 'toggle' }],
  ['RemoteSeek', { position: 12 }, { type: 'remoteSeek', positionSec: 12 }],
])('maps the event %s', async (name, payload, expectedEvent) => {
  await createNativePlayer(listener);
  emitNativeEvent(name, payload);
  expect(listener.mock.calls).toEqual([[expectedEvent]]);
});

it('reports progress only in the playing state', async () => {
  await createNativePlayer(listener);
  emitNativeEvent('PlaybackProgressUpdated', { position: 0 });
  emitNativeEvent('PlaybackState', { state: 'Playing' });
  emitNativeEvent('PlaybackProgressUpdated', { position: 31 });
  expect(listener.mock.calls).toEqual([[{ type: 'progress', positionSec: 31 }]]);
});

it.each([0, 30])('loads an item at start position %i', async startPositionSec => {
  await (await createNativePlayer(listener)).loadItem({ ...ITEM, startPositionSec });
  expect(TrackPlayer.load).toHaveBeenCalledWith({ url: ITEM.uri, title: 'A', duration: 90 });
  expect(TrackPlayer.seekTo).toHaveBeenCalledWith(startPositionSec);
});

it('keeps the process alive when the app is swiped away', async () => {
  await (await createNativePlayer(listener)).loadItem(ITEM);
  expect(TrackPlayer.updateOptions.mock.lastCall[0].android).toEqual({
    appKilledPlaybackBehavior: 'ContinuePlayback',
  });
});

it('accepts a player that is already set up', async () => {
  TrackPlayer.setupPlayer.mockRejectedValue({ code: 'player_already_initialized' });
  await (await createNativePlayer(listener)).play();
  expect(TrackPlayer.play).toHaveBeenCalled();
});

it('repeats the set-up only until it succeeds', async () => {
  TrackPlayer.setupPlayer.mockRejectedValueOnce(new Error('no service'));
  await expect(audioPlayer.loadItem(ITEM)).rejects.toThrow('no service');
  await audioPlayer.loadItem(ITEM);
  await audioPlayer.play();
  expect(TrackPlayer.setupPlayer).toHaveBeenCalledTimes(2);
});
