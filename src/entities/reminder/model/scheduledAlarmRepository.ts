import { millisecondsInDay } from 'date-fns/constants';
import type { Database, SqlExecutor } from '../../../shared/database';

// Longer than the 26 hours by which two time zones can differ.
const RETENTION_MS = 2 * millisecondsInDay;

/** Returns the ids of the alarms that were scheduled for `now` or earlier. */
export async function listDueAlarmIds(database: SqlExecutor, now: number): Promise<string[]> {
  const rows = await database.query<{ id: string }>(
    'SELECT id FROM scheduled_alarms WHERE time <= ?',
    [now],
  );
  return rows.map(row => row.id);
}

/** Replaces the alarms after `now` with `alarms`, and keeps the recent past. */
export function saveScheduledAlarms(
  database: Database,
  alarms: { id: string; time: number }[],
  now: number,
): Promise<void> {
  return database.runTransaction(async transaction => {
    await transaction.execute('DELETE FROM scheduled_alarms WHERE time NOT BETWEEN ? AND ?', [
      now - RETENTION_MS,
      now,
    ]);
    for (const { id, time } of alarms) {
      await transaction.execute('INSERT OR REPLACE INTO scheduled_alarms VALUES (?, ?)', [
        id,
        time,
      ]);
    }
  });
}
