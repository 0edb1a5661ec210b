import uniqBy from 'lodash-es/uniqBy';
import { z } from 'zod';
import type { Database, SqlExecutor } from '../../../shared/database';
import { listPhaseEnds, PHASE_TYPES, type Timer, type TimerKind, type Timers } from './timer';

interface TimerRow extends Pick<Timer, 'elapsedMs' | 'resumedAt'> {
  kind: TimerKind;
  phasesJson: string;
  splitTimesJson: string;
}

/** A work phase that ran to its end. */
export interface PomodoroRound {
  endedAt: number;
  durationMs: number;
}

const phasesSchema = z.array(
  z.object({ type: z.enum(PHASE_TYPES), roundNumber: z.number(), durationMs: z.number() }),
);
const splitTimesSchema = z.array(z.number());

function mapTimerRow({ phasesJson, splitTimesJson, elapsedMs, resumedAt }: TimerRow): Timer {
  return {
    phases: phasesSchema.parse(JSON.parse(phasesJson)),
    splitTimesMs: splitTimesSchema.parse(JSON.parse(splitTimesJson)),
    elapsedMs,
    resumedAt,
  };
}

export async function readTimers(database: SqlExecutor): Promise<Timers> {
  const rows = await database.query<TimerRow>(
    `SELECT kind, phases_json AS phasesJson, split_times_json AS splitTimesJson,
      elapsed_ms AS elapsedMs, resumed_at AS resumedAt FROM timers`,
  );
  return Object.fromEntries(rows.map(row => [row.kind, mapTimerRow(row)]));
}

function listRoundsSinceResume(timer: Timer | undefined, now: number): PomodoroRound[] {
  return (timer ? listPhaseEnds(timer) : [])
    .filter(({ phase, time }) => phase.type === 'work' && time <= now)
    .map(({ phase, time }) => ({ endedAt: time, durationMs: phase.durationMs }));
}

/** Stores the result of `transformTimer`, or deletes the timer if that is undefined. */
export function updateTimer(
  database: Database,
  kind: TimerKind,
  now: number,
  transformTimer: (timer: Timer | undefined) => Timer | undefined,
): Promise<void> {
  return database.runTransaction(async transaction => {
    const previousTimer = (await readTimers(transaction))[kind];
    // The end times of these rounds cannot be derived once `resumedAt` has changed.
    const rounds = kind === 'pomodoro' ? listRoundsSinceResume(previousTimer, now) : [];
    for (const { endedAt, durationMs } of rounds) {
      await transaction.execute('INSERT OR IGNORE INTO pomodoro_rounds VALUES (?, ?)', [
        endedAt,
        durationMs,
      ]);
    }

    const timer = transformTimer(previousTimer);
    if (!timer) return transaction.execute('DELETE FROM timers WHERE kind = ?', [kind]);
    return transaction.execute('INSERT OR REPLACE INTO timers VALUES (?, ?, ?, ?, ?)', [
      kind,
      JSON.stringify(timer.phases),
      JSON.stringify(timer.splitTimesMs),
      timer.elapsedMs,
      timer.resumedAt,
    ]);
  });
}

/** Returns the rounds that ended from `startTime` to `now`, including the running session's. */
export async function listPomodoroRounds(
  database: SqlExecutor,
  startTime: number,
  now: number,
): Promise<PomodoroRound[]> {
  const { pomodoro } = await readTimers(database);
  const currentRounds = listRoundsSinceResume(pomodoro, now).filter(
    round => round.endedAt >= startTime,
  );
  const storedRounds = await database.query<PomodoroRound>(
    `SELECT ended_at AS endedAt, duration_ms AS durationMs FROM pomodoro_rounds
      WHERE ended_at BETWEEN ? AND ?`,
    [startTime, now],
  );
  // Undoing a reset restores a timer whose rounds are already stored.
  return uniqBy([...storedRounds, ...currentRounds], 'endedAt');
}
