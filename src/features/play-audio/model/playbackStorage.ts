import { z } from 'zod';
import { getTrack, saveTrackProgress } from '../../../entities/track';
import type { SqlExecutor } from '../../../shared/database';
import { defineSetting, readSetting, writeSetting } from '../../../shared/storage';
import { REPEAT_MODES, type PlaybackContext } from './playbackState';
import { EMPTY_QUEUE, insertIntoQueue, type Queue } from './queue';

export const sessionSetting = defineSetting(
  'music.session',
  z.object({
    trackId: z.string().nullable(),
    positionSec: z.number().nonnegative(),
    songRate: z.number().positive(),
    repeatMode: z.enum(REPEAT_MODES),
  }),
  { trackId: null, positionSec: 0, songRate: 1, repeatMode: 'off' },
);

const queueSchema = z.object({
  trackIds: z.array(z.string()),
  unshuffledIds: z.array(z.string()).nullable(),
});

/** A failed write does not interrupt playback. Only the first of consecutive failures is reported. */
async function runWrite(
  { store, getState, setState }: PlaybackContext,
  write: (transaction: SqlExecutor) => Promise<void>,
): Promise<void> {
  try {
    await store.database.runTransaction(write);
    setState({ hasSaveFailed: false });
  } catch (error) {
    if (!getState().hasSaveFailed)
      setState({ hasSaveFailed: true, lastFailure: { kind: 'error', error } });
  }
}

export function saveProgress(context: PlaybackContext): Promise<void> {
  const { track, positionSec, rate, songRate, repeatMode } = context.getState();
  context.setState({ savedPositionSec: positionSec });
  return runWrite(context, async transaction => {
    const trackId = track?.id ?? null;
    await writeSetting(transaction, sessionSetting, { trackId, positionSec, songRate, repeatMode });
    if (track?.isResumable) await saveTrackProgress(transaction, track.id, positionSec, rate);
  });
}

export function saveQueue(context: PlaybackContext, queue: Queue): Promise<void> {
  context.setState({ queue });
  return runWrite(context, transaction =>
    transaction.execute('INSERT OR REPLACE INTO playback_queue VALUES (1, ?)', [
      JSON.stringify(queue),
    ]),
  );
}

/** Restores the current track, paused, as the only one queued. It does not use the audio player. */
export async function readSession({
  store: { database },
  setState,
}: PlaybackContext): Promise<void> {
  const { trackId, positionSec, songRate, repeatMode } = await readSetting(
    database,
    sessionSetting,
  );
  setState({ songRate, repeatMode });
  const track = trackId === null ? null : await getTrack(database, trackId);
  if (!track) return;
  setState({
    queue: insertIntoQueue(EMPTY_QUEUE, track.id),
    track,
    positionSec,
    savedPositionSec: positionSec,
    rate: track.isResumable ? (track.rate ?? 1) : songRate,
  });
}

/** Restores the queue around the track that `readSession` has restored. */
export async function readQueue({ store, getState, setState }: PlaybackContext): Promise<void> {
  const { track } = getState();
  if (!track) return;
  const row = await store.database.queryFirst<{ queueJson: string }>(
    'SELECT queue_json AS queueJson FROM playback_queue WHERE json_valid(queue_json)',
  );
  const queue = (row && queueSchema.safeParse(JSON.parse(row.queueJson)).data) ?? EMPTY_QUEUE;
  // The process can end between the write of a new queue and that of its first track.
  setState({ queue: queue.trackIds.includes(track.id) ? queue : insertIntoQueue(queue, track.id) });
}
