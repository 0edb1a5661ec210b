import sumBy from 'lodash-es/sumBy';
import type { SqlExecutor } from '../../../shared/database';
import type { WorkoutFilter } from './workout';
import { FILTER_CONDITION, VOLUME_EXPRESSION } from './workoutRepository';

export interface Totals {
  workoutCount: number;
  durationMs: number;
  distanceMeters: number;
  volumeKg: number;
}

export interface DailyTotals extends Totals {
  date: string;
}

/** Both ends are included. */
export interface DateRange {
  firstDate: string;
  lastDate: string;
}

const TOTALS_COLUMNS = `count(*) AS workoutCount, total(duration_ms) AS durationMs,
  total(distance_meters) AS distanceMeters, total(${VOLUME_EXPRESSION}) AS volumeKg`;

export function sumTotals(totals: Totals[]): Totals {
  return {
    workoutCount: sumBy(totals, 'workoutCount'),
    durationMs: sumBy(totals, 'durationMs'),
    distanceMeters: sumBy(totals, 'distanceMeters'),
    volumeKg: sumBy(totals, 'volumeKg'),
  };
}

export async function readTotals(database: SqlExecutor, filter: WorkoutFilter): Promise<Totals> {
  const [totals] = await database.query<Totals>(
    `SELECT ${TOTALS_COLUMNS} FROM workouts WHERE ${FILTER_CONDITION}`,
    [filter],
  );
  return totals;
}

/** Lists only the days that have a finished workout. */
export function listDailyTotals(
  database: SqlExecutor,
  filter: WorkoutFilter,
  { firstDate, lastDate }: DateRange,
): Promise<DailyTotals[]> {
  return database.query(
    `SELECT date, ${TOTALS_COLUMNS} FROM workouts
     WHERE ${FILTER_CONDITION} AND date BETWEEN ? AND ? GROUP BY date ORDER BY date`,
    [filter, firstDate, lastDate],
  );
}
