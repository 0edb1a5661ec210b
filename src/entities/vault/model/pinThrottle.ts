import { z } from 'zod';
import type { Database, SqlExecutor } from '../../../shared/database';
import type { Clock } from '../../../shared/services';
import { readMetadata, writeMetadata } from '../../../shared/storage';

const FAILURES_KEY = 'pinFailures';
const UNTHROTTLED_ATTEMPT_COUNT = 5;
const INITIAL_DELAY_MS = 30_000;
const MAX_DELAY_MS = 3_600_000;

const failuresSchema = z.object({ count: z.number(), latestTime: z.number() });
type PinFailures = z.infer<typeof failuresSchema>;
const NO_FAILURES: PinFailures = { count: 0, latestTime: 0 };

function writeFailures(metadataDatabase: SqlExecutor, failures: PinFailures): Promise<void> {
  return writeMetadata(metadataDatabase, FAILURES_KEY, JSON.stringify(failures));
}

/** Restarts the delay if the clock is now before the latest failure, so that it stays bounded. */
async function loadFailures(transaction: SqlExecutor, currentTime: number): Promise<PinFailures> {
  const json = await readMetadata(transaction, FAILURES_KEY);
  const failures = json === null ? NO_FAILURES : failuresSchema.parse(JSON.parse(json));
  if (failures.latestTime <= currentTime) return failures;
  const restartedFailures = { ...failures, latestTime: currentTime };
  await writeFailures(transaction, restartedFailures);
  return restartedFailures;
}

function computeRetryTime({ count, latestTime }: PinFailures): number {
  if (count < UNTHROTTLED_ATTEMPT_COUNT) return 0;
  const delayMs = INITIAL_DELAY_MS * 2 ** (count - UNTHROTTLED_ATTEMPT_COUNT);
  return latestTime + Math.min(delayMs, MAX_DELAY_MS);
}

/** Returns the instant from which the next PIN is checked. */
export async function getPinRetryTime(metadataDatabase: Database, clock: Clock): Promise<number> {
  return computeRetryTime(await loadFailures(metadataDatabase, clock.getTime()));
}

/**
 * Counts an attempt as a failure in advance, so that killing the app during the check gains
 * nothing. Returns false, and counts nothing, while the delay is running.
 */
export function registerPinAttempt(metadataDatabase: Database, clock: Clock): Promise<boolean> {
  return metadataDatabase.runTransaction(async transaction => {
    const currentTime = clock.getTime();
    const failures = await loadFailures(transaction, currentTime);
    if (currentTime < computeRetryTime(failures)) return false;
    await writeFailures(transaction, { count: failures.count + 1, latestTime: currentTime });
    return true;
  });
}

export function resetPinFailures(metadataDatabase: Database): Promise<void> {
  return writeFailures(metadataDatabase, NO_FAILURES);
}
