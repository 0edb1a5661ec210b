import findLast from 'lodash-es/findLast';
import meanBy from 'lodash-es/meanBy';
import { addCalendarDays, countDaysBetween } from '../../../shared/lib';

const MIN_DAYS_WITHOUT_FLOW = 2;
/** A longer gap between two starts is a pregnancy or a break in logging. */
export const MAX_CYCLE_DAYS = 99;
export const AVERAGED_CYCLE_COUNT = 6;
const DEFAULT_LENGTHS: CycleLengths = { lengthDays: 28, periodDays: 5 };

export interface CycleLengths {
  lengthDays: number;
  /** From the first to the last day with flow. */
  periodDays: number;
}

export interface Cycle extends CycleLengths {
  startDate: string;
  /** The day before the next start. Null for the current cycle, whose length runs to today. */
  endDate: string | null;
}

/** `flowDates` are the days with flow up to `today`, ascending. Any other day counts as "none". */
export function deriveCycles(flowDates: string[], today: string): Cycle[] {
  const startIndexes = [...flowDates.keys()].filter(
    index =>
      index === 0 ||
      countDaysBetween(flowDates[index - 1], flowDates[index]) > MIN_DAYS_WITHOUT_FLOW,
  );
  return startIndexes.map((startIndex, cycleIndex) => {
    const nextIndex = startIndexes.at(cycleIndex + 1) ?? flowDates.length;
    const startDate = flowDates[startIndex];
    const nextStartDate = flowDates.at(nextIndex);
    const endDate = nextStartDate === undefined ? null : addCalendarDays(nextStartDate, -1);
    return {
      startDate,
      endDate,
      lengthDays: countDaysBetween(startDate, endDate ?? today) + 1,
      periodDays: countDaysBetween(startDate, flowDates[nextIndex - 1]) + 1,
    };
  });
}

export function isCycleComplete({ endDate, lengthDays }: Cycle): boolean {
  return endDate !== null && lengthDays <= MAX_CYCLE_DAYS;
}

/** Rounded to whole days. `cycles` must not be empty. */
export function computeMeanLengths(cycles: Cycle[]): CycleLengths {
  return {
    lengthDays: Math.round(meanBy(cycles, 'lengthDays')),
    periodDays: Math.round(meanBy(cycles, 'periodDays')),
  };
}

export function predictLengths(cycles: Cycle[]): CycleLengths {
  const recentCycles = cycles.filter(isCycleComplete).slice(-AVERAGED_CYCLE_COUNT);
  return recentCycles.length === 0 ? DEFAULT_LENGTHS : computeMeanLengths(recentCycles);
}

/** Null without history, or once the current cycle has become too long to be one. */
export function predictNextStart(cycles: Cycle[]): string | null {
  const currentCycle = cycles.at(-1);
  if (!currentCycle || currentCycle.lengthDays > MAX_CYCLE_DAYS) return null;
  return addCalendarDays(currentCycle.startDate, predictLengths(cycles).lengthDays);
}

/** Counts from 1. Null if `date` is before the first cycle. */
export function getCycleDayNumber(cycles: Cycle[], date: string): number | null {
  const cycle = findLast(cycles, ({ startDate }) => startDate <= date);
  return cycle ? countDaysBetween(cycle.startDate, date) + 1 : null;
}
