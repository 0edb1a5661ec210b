import { createTestDevice } from '../../../../dev/testing/testDevice';
import { insertTestTrack } from '../../../../dev/testing/testTracks';
import { deleteTrack } from '../../../entities/track';
import { migrateDatabase } from '../../../shared/database';
import { activateStorage, getStorage, openGeneration } from '../../../shared/storage';
import { getPlayer, registerPlaybackHandler } from './playerRegistry';

let device;
let storage;
let player;
let songIds;
let bookIds;

const emitEvent = event => device.audioPlayer.emitEvent(event);
const emitProgress = positionSec => emitEvent({ type: 'progress', positionSec });
const getQueuedIds = () => player.state.getState().queue.trackIds;

function getOutput() {
  const { item, isPlaying, positionSec, rate } = device.audioPlayer;
  return { title: item?.title, isPlaying, positionSec, rate };
}

/** Starts a process that has no screen. */
async function startProcess(previousDevice) {
  await previousDevice.audioPlayer.unloadItem();
  device = { ...previousDevice };
  registerPlaybackHandler(device);
  storage = await getStorage(device);
  player = getPlayer(device, storage.mainStore);
}

async function setRepeatMode(repeatMode) {
  while (player.state.getState().repeatMode !== repeatMode) await player.cycleRepeatMode();
}

beforeEach(async () => {
  await startProcess(createTestDevice());
  const insertTracks = (titles, tags) =>
    Promise.all(titles.map(title => insertTestTrack(storage.mainStore.database, title, tags)));
  songIds = await insertTracks(['A', 'B', 'C'], {});
  bookIds = await insertTracks(['Part 1', 'Part 2'], { album: 'Book', isResumable: true });
  await player.playQueue({ trackIds: songIds });
});

describe('queue', () => {
  it.each([
    ['off', 0, { title: 'B', isPlaying: true }],
    ['off', 2, { title: 'A', isPlaying: false }],
    ['all', 2, { title: 'A', isPlaying: true }],
    ['one', 1, { title: 'B', isPlaying: true }],
  ])('follows repeat mode %s at the end of track %i', async (repeatMode, index, expected) => {
    await setRepeatMode(repeatMode);
    await player.selectTrack(songIds[index], true);
    await emitEvent({ type: 'ended' });
    expect(getOutput()).toMatchObject(expected);
  });

  it.each([
    [1, 'A'],
    [20, 'B'],
  ])('answers Previous at %i s of song B with %s', async (positionSec, title) => {
    await player.skipToNext();
    await player.seekTo(positionSec);
    await player.skipToPrevious();
    expect(getOutput()).toMatchObject({ title, positionSec: 0 });
  });

  it('applies each of two rapid skips', async () => {
    await Promise.all([player.skipToNext(), player.skipToNext()]);
    expect(getOutput().title).toBe('C');
  });

  it('shuffles every other track behind the current one', async () => {
    await player.skipToNext();
    await player.toggleShuffle();
    const [firstId, ...otherIds] = getQueuedIds();
    expect([firstId, otherIds.sort()]).toEqual([songIds[1], [songIds[0], songIds[2]].sort()]);
  });

  it('keeps a track that was queued during shuffle in the restored order', async () => {
    await player.toggleShuffle();
    await player.enqueueTrack(bookIds[0], 'last');
    await player.toggleShuffle();
    expect(getQueuedIds()).toEqual([...songIds, bookIds[0]]);
  });

  it.each([
    ['Play next', () => player.enqueueTrack(songIds[2], 'next')],
    ['Move up', () => player.moveTrack(songIds[2], -1)],
    ['Move down', () => player.moveTrack(songIds[1], 1)],
  ])('reorders by %s', async (_name, reorderQueue) => {
    await reorderQueue();
    expect(getQueuedIds()).toEqual([songIds[0], songIds[2], songIds[1]]);
  });

  it('continues with the next track when the current one is removed', async () => {
    await player.dequeueTrack(songIds[0]);
    expect(getOutput()).toMatchObject({ title: 'B', isPlaying: true });
  });

  it('passes over a queued track that was deleted', async () => {
    await deleteTrack(storage.mainStore.database, songIds[1]);
    await emitEvent({ type: 'ended' });
    expect(getOutput().title).toBe('C');
  });

  it('unloads the item when the last track is removed', async () => {
    for (const id of songIds) await player.dequeueTrack(id);
    expect(device.audioPlayer.item).toBeNull();
  });
});

describe('restart', () => {
  it('restores the session without loading an item', async () => {
    await player.skipToNext();
    await emitProgress(42);
    await startProcess(device);
    await player.restoreSession();
    expect(player.state.getState()).toMatchObject({
      track: { title: 'B' },
      positionSec: 42,
      isPlaying: false,
    });
    expect(device.audioPlayer.item).toBeNull();
  });

  it('leaves the stored queue unread at launch', async () => {
    await startProcess(device);
    await player.restoreSession();
    expect(getQueuedIds()).toEqual([songIds[0]]);
  });

  it('applies the first command to the stored queue', async () => {
    await startProcess(device);
    await player.restoreSession();
    await player.enqueueTrack(bookIds[0], 'last');
    expect(getQueuedIds()).toEqual([...songIds, bookIds[0]]);
  });

  it('keeps a cleared queue empty', async () => {
    await player.clearQueue();
    await startProcess(device);
    await player.restoreSession();
    expect(player.state.getState().track).toBeNull();
  });

  it('stops when a restore replaces the storage', async () => {
    await emitProgress(1);
    const restoredStorage = await openGeneration(device, storage.metadataDatabase, 'restored');
    await migrateDatabase(restoredStorage.mainStore.database);
    await activateStorage(device, restoredStorage);
    await emitEvent({ type: 'ended' });
    expect(device.audioPlayer.item).toBeNull();
  });
});

describe('resumable tracks', () => {
  beforeEach(async () => {
    await player.playQueue({ trackIds: bookIds });
    await player.setRate(1.5);
    await emitProgress(120);
  });

  it('resumes each with its own progress after a restart', async () => {
    await player.skipToNext();
    await player.setRate(2);
    await emitProgress(30);
    await startProcess(device);
    await player.togglePlayback();
    expect(getOutput()).toMatchObject({ title: 'Part 2', positionSec: 30, rate: 2 });
    await player.skipToPrevious();
    expect(getOutput()).toMatchObject({ title: 'Part 1', positionSec: 120, rate: 1.5 });
  });

  it('leaves the rate of songs unchanged', async () => {
    await player.playQueue({ trackIds: songIds });
    expect(getOutput().rate).toBe(1);
  });

  it('carries the rate into the next part of the album', async () => {
    await emitEvent({ type: 'ended' });
    expect(getOutput()).toMatchObject({ title: 'Part 2', rate: 1.5 });
  });

  it('plays a finished track from its start', async () => {
    await emitEvent({ type: 'ended' });
    await player.skipToPrevious();
    expect(getOutput()).toMatchObject({ title: 'Part 1', positionSec: 0 });
  });
});

describe('system events', () => {
  it.each([
    ['pause', { isPlaying: false }],
    ['toggle', { isPlaying: false }],
    ['next', { title: 'B' }],
    ['skipBack', { positionSec: 45 }],
    ['skipForward', { positionSec: 90 }],
  ])('obeys the remote command %s', async (command, expected) => {
    await emitProgress(60);
    await emitEvent({ type: 'remoteCommand', command });
    expect(getOutput()).toMatchObject(expected);
  });

  it('shows a pause that the system made', async () => {
    await emitEvent({ type: 'playingChanged', isPlaying: false });
    expect(player.state.getState().isPlaying).toBe(false);
  });

  it('skips an unplayable track with its title as the failure', async () => {
    await emitEvent({ type: 'failed' });
    expect(getOutput()).toMatchObject({ title: 'B', isPlaying: true });
    expect(player.state.getState().lastFailure).toEqual({ kind: 'unplayable', title: 'A' });
  });

  it('skips once for a failure that is reported twice', async () => {
    await Promise.all([emitEvent({ type: 'failed' }), emitEvent({ type: 'failed' })]);
    expect(getOutput().title).toBe('B');
  });

  it('stops a repeating queue in which every track fails', async () => {
    await setRepeatMode('all');
    for (let index = 0; index < songIds.length; index++) await emitEvent({ type: 'failed' });
    expect(getOutput().isPlaying).toBe(false);
  });

  it('continues when progress cannot be saved', async () => {
    jest.spyOn(storage.mainStore.database, 'runTransaction').mockRejectedValue(new Error('full'));
    await emitEvent({ type: 'ended' });
    expect(getOutput()).toMatchObject({ title: 'B', isPlaying: true });
    expect(player.state.getState().lastFailure.kind).toBe('error');
  });
});

describe('sleep timer', () => {
  it.each([
    [299_000, true],
    [300_000, false],
  ])('after %i ms of 5 minutes leaves isPlaying %s', async (elapsedMs, isPlaying) => {
    await player.setSleepTimer(5);
    device.clock.advanceTime(elapsedMs);
    await emitProgress(10);
    expect(getOutput().isPlaying).toBe(isPlaying);
  });

  it('pauses at the end of the track', async () => {
    await player.setSleepTimer('trackEnd');
    await emitEvent({ type: 'ended' });
    expect(getOutput()).toMatchObject({ title: 'B', isPlaying: false });
  });

  it('is discarded if it expires during a pause', async () => {
    await player.setSleepTimer(5);
    await player.togglePlayback();
    device.clock.advanceTime(600_000);
    await player.togglePlayback();
    await emitProgress(10);
    expect(getOutput().isPlaying).toBe(true);
  });
});
