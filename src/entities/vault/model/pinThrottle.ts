import pLimit from 'p-limit';
import { z } from 'zod';
import type { Database } from '../../../shared/database';
import { DiskFullError, type Clock } from '../../../shared/services';
import { readMetadata, writeMetadata } from '../../../shared/storage';

const FAILURES_KEY = 'pinFailures';
const UNTHROTTLED_ATTEMPT_COUNT = 5;
const INITIAL_DELAY_MS = 30_000;
const MAX_DELAY_MS = 3_600_000;

const failuresSchema = z.object({ count: z.number() });

interface ThrottleState {
  failureCount: number;
  /** Monotonic, so that setting the clock cannot shorten the delay. A new process restarts it. */
  delayStartTime: number;
  /** True if the latest attempt could not be stored. */
  isDiskFull: boolean;
}

interface PinDelay {
  /** The monotonic time from which the next PIN is checked, or null if there is no delay. */
  endTime: number | null;
  isDiskFull: boolean;
}

const stateByDatabase = new WeakMap<Database, ThrottleState>();
const enqueue = pLimit(1);

async function loadState(metadataDatabase: Database, clock: Clock): Promise<ThrottleState> {
  const cachedState = stateByDatabase.get(metadataDatabase);
  if (cachedState) return cachedState;
  const json = await readMetadata(metadataDatabase, FAILURES_KEY);
  const failureCount = json === null ? 0 : failuresSchema.parse(JSON.parse(json)).count;
  const state = { failureCount, delayStartTime: clock.getMonotonicTime(), isDiskFull: false };
  stateByDatabase.set(metadataDatabase, state);
  return state;
}

/** Returns false if the disk is full. */
async function storeFailureCount(metadataDatabase: Database, count: number): Promise<boolean> {
  try {
    await writeMetadata(metadataDatabase, FAILURES_KEY, JSON.stringify({ count }));
    return true;
  } catch (error) {
    if (error instanceof DiskFullError) return false;
    throw error;
  }
}

function computeDelayMs({ failureCount, isDiskFull }: ThrottleState): number {
  // A restart forgets an attempt that was not stored, so no such attempt is free.
  if (failureCount < UNTHROTTLED_ATTEMPT_COUNT) return isDiskFull ? INITIAL_DELAY_MS : 0;
  return Math.min(INITIAL_DELAY_MS * 2 ** (failureCount - UNTHROTTLED_ATTEMPT_COUNT), MAX_DELAY_MS);
}

function getDelayEndTime(state: ThrottleState, clock: Clock): number | null {
  const endTime = state.delayStartTime + computeDelayMs(state);
  return clock.getMonotonicTime() < endTime ? endTime : null;
}

export async function getPinDelay(metadataDatabase: Database, clock: Clock): Promise<PinDelay> {
  const state = await enqueue(() => loadState(metadataDatabase, clock));
  return { endTime: getDelayEndTime(state, clock), isDiskFull: state.isDiskFull };
}

/**
 * Counts an attempt as a failure in advance, so that killing the app during the check gains
 * nothing. Returns false, and counts nothing, while the delay is running.
 */
export function registerPinAttempt(metadataDatabase: Database, clock: Clock): Promise<boolean> {
  return enqueue(async () => {
    const state = await loadState(metadataDatabase, clock);
    if (getDelayEndTime(state, clock) !== null) return false;
    state.isDiskFull = !(await storeFailureCount(metadataDatabase, state.failureCount + 1));
    if (state.isDiskFull && getDelayEndTime(state, clock) !== null) return false;
    state.failureCount++;
    state.delayStartTime = clock.getMonotonicTime();
    return true;
  });
}

export function resetPinFailures(metadataDatabase: Database, clock: Clock): Promise<void> {
  return enqueue(async () => {
    const state = await loadState(metadataDatabase, clock);
    await storeFailureCount(metadataDatabase, 0);
    state.failureCount = 0;
    state.isDiskFull = false;
  });
}
