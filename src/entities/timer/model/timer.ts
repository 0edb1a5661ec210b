import range from 'lodash-es/range';
import sumBy from 'lodash-es/sumBy';

export const PHASE_TYPES = ['preparation', 'work', 'rest', 'longRest'] as const;
export const MAX_SPLIT_COUNT = 999;

/** There is at most one timer of each kind. */
export type TimerKind = 'countdown' | 'interval' | 'pomodoro' | 'stopwatch';

export interface Phase {
  type: (typeof PHASE_TYPES)[number];
  /** Starts at 1. */
  roundNumber: number;
  durationMs: number;
}

/** Its state at any instant follows from these fields, so nothing is written while it runs. */
export interface Timer {
  /** Empty for a stopwatch, which never ends. */
  phases: Phase[];
  /** The elapsed time at the end of each lap. */
  splitTimesMs: number[];
  /** The time that had elapsed at `resumedAt`, or at the pause. */
  elapsedMs: number;
  /** Null while paused. */
  resumedAt: number | null;
}

export type Timers = Partial<Record<TimerKind, Timer>>;

export interface PhaseEnd {
  phase: Phase;
  phaseIndex: number;
  time: number;
}

/** Alternates work and rest, and ends with work. A rest of 0 is left out. */
export function buildRounds(roundCount: number, workMs: number, restMs: number): Phase[] {
  return range(1, roundCount + 1)
    .flatMap((roundNumber): Phase[] => [
      { type: 'work', roundNumber, durationMs: workMs },
      { type: 'rest', roundNumber, durationMs: roundNumber < roundCount ? restMs : 0 },
    ])
    .filter(phase => phase.durationMs > 0);
}

export function getRoundCount({ phases }: Timer): number {
  return phases.at(-1)?.roundNumber ?? 0;
}

export function sumDurationsMs(phases: Phase[]): number {
  return sumBy(phases, 'durationMs');
}

/** With `startedAt` null, the timer is paused at its start. */
export function createTimer(phases: Phase[], startedAt: number | null): Timer {
  return { phases, splitTimesMs: [], elapsedMs: 0, resumedAt: startedAt };
}

export function getElapsedMs({ phases, elapsedMs, resumedAt }: Timer, now: number): number {
  // `now` precedes `resumedAt` if the user has set the clock back.
  const totalMs = elapsedMs + (resumedAt === null ? 0 : Math.max(0, now - resumedAt));
  return phases.length === 0 ? totalMs : Math.min(totalMs, sumDurationsMs(phases));
}

/** After the last phase, `phaseIndex` is the number of phases and `remainingMs` is 0. */
export function getPosition(
  timer: Timer,
  now: number,
): { phaseIndex: number; remainingMs: number } {
  let remainingMs = -getElapsedMs(timer, now);
  for (const [phaseIndex, phase] of timer.phases.entries()) {
    remainingMs += phase.durationMs;
    if (remainingMs > 0) return { phaseIndex, remainingMs };
  }
  return { phaseIndex: timer.phases.length, remainingMs: 0 };
}

/** True if `timer` is running or paused. */
export function isTimerActive(timer: Timer | undefined, now: number): boolean {
  if (!timer) return false;
  return timer.phases.length === 0 || getPosition(timer, now).remainingMs > 0;
}

/** Returns the past and future phase ends after `resumedAt`. A paused timer has none. */
export function listPhaseEnds({ phases, elapsedMs, resumedAt }: Timer): PhaseEnd[] {
  if (resumedAt === null) return [];
  let time = resumedAt - elapsedMs;
  return phases.flatMap((phase, phaseIndex) => {
    time += phase.durationMs;
    return time > resumedAt ? [{ phase, phaseIndex, time }] : [];
  });
}

/** Returns the past or future time at which the last phase ends, or null while paused. */
export function getEndTime(timer: Timer): number | null {
  // A skip of the last phase ends the timer at `resumedAt`.
  return listPhaseEnds(timer).at(-1)?.time ?? timer.resumedAt;
}

export function pauseTimer(timer: Timer, now: number): Timer {
  return { ...timer, elapsedMs: getElapsedMs(timer, now), resumedAt: null };
}

export function resumeTimer(timer: Timer, now: number): Timer {
  return { ...pauseTimer(timer, now), resumedAt: now };
}

/** Also moves `resumedAt` to `now`, so that `listPhaseEnds` omits a phase that is cut short. */
function resizePhase(timer: Timer, now: number, phaseIndex: number, deltaMs: number): Timer {
  const phases = timer.phases.map((phase, index) =>
    index === phaseIndex ? { ...phase, durationMs: phase.durationMs + deltaMs } : phase,
  );
  return { ...(timer.resumedAt === null ? timer : resumeTimer(timer, now)), phases };
}

export function skipPhase(timer: Timer, now: number): Timer {
  const { phaseIndex, remainingMs } = getPosition(timer, now);
  return resizePhase(timer, now, phaseIndex, -remainingMs);
}

/** Lengthens the last phase. A finished timer runs again, for `durationMs`. */
export function extendTimer(timer: Timer, now: number, durationMs: number): Timer {
  return resizePhase(timer, now, timer.phases.length - 1, durationMs);
}

export function addSplitTime(timer: Timer, now: number): Timer {
  return { ...timer, splitTimesMs: [...timer.splitTimesMs, getElapsedMs(timer, now)] };
}
