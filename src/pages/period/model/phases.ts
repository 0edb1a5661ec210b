import range from 'lodash-es/range';
import sortedIndex from 'lodash-es/sortedIndex';
import sortedIndexOf from 'lodash-es/sortedIndexOf';
import { addCalendarDays, countDaysBetween } from '../../../shared/lib';
import {
  deriveCycles,
  isCycleComplete,
  predictLengths,
  predictNextStart,
  type Cycle,
} from './cycles';

const OVULATION_TO_START_DAYS = 14;
const FERTILE_DAYS_BEFORE_OVULATION = 5;
const FERTILE_DAYS_AFTER_OVULATION = 1;
const PREDICTED_CYCLE_COUNT = 12;

export const PHASES = ['period', 'predicted', 'fertile'] as const;
export type Phase = (typeof PHASES)[number];

export interface CycleHistory {
  today: string;
  flowDates: string[];
  cycles: Cycle[];
}

export function buildHistory(flowDates: string[], today: string): CycleHistory {
  return { today, flowDates, cycles: deriveCycles(flowDates, today) };
}

/** While a period is late, the ones after it cannot be dated. */
function listPredictedStarts({ cycles, today }: CycleHistory): string[] {
  const nextStart = predictNextStart(cycles);
  if (nextStart === null) return [];
  const { lengthDays } = predictLengths(cycles);
  const cycleCount = nextStart < today ? 1 : PREDICTED_CYCLE_COUNT;
  return range(cycleCount).map(index => addCalendarDays(nextStart, index * lengthDays));
}

function listPredictedDates(history: CycleHistory): string[] {
  const { cycles, flowDates, today } = history;
  const { periodDays } = predictLengths(cycles);
  const listPeriodDates = (startDate: string): string[] =>
    range(periodDays).map(dayIndex => addCalendarDays(startDate, dayIndex));

  const currentStart = cycles.at(-1)?.startDate;
  const lastFlowDate = flowDates.at(-1);
  const isPeriodOngoing =
    currentStart && lastFlowDate && countDaysBetween(lastFlowDate, today) <= 1;
  const remainingDates = isPeriodOngoing
    ? listPeriodDates(currentStart).filter(date => date >= today)
    : [];
  return [...remainingDates, ...listPredictedStarts(history).flatMap(listPeriodDates)];
}

/** `nextStarts` are the ascending start dates that follow a complete or a predicted cycle. */
function isFertile(nextStarts: string[], date: string): boolean {
  const minDaysToStart = OVULATION_TO_START_DAYS - FERTILE_DAYS_AFTER_OVULATION;
  const maxDaysToStart = OVULATION_TO_START_DAYS + FERTILE_DAYS_BEFORE_OVULATION;
  const nextStart = nextStarts.at(sortedIndex(nextStarts, addCalendarDays(date, minDaysToStart)));
  return nextStart !== undefined && countDaysBetween(date, nextStart) <= maxDaysToStart;
}

/** Returns a function that gives a day's phase. Where they overlap, the first of `PHASES` applies. */
export function createPhaseLookup(history: CycleHistory): (date: string) => Phase | null {
  const { cycles, flowDates } = history;
  const loggedNextStarts = cycles
    .filter((_cycle, index) => index > 0 && isCycleComplete(cycles[index - 1]))
    .map(({ startDate }) => startDate);
  const nextStarts = [...loggedNextStarts, ...listPredictedStarts(history)];
  const predictedDates = new Set(listPredictedDates(history));
  return date => {
    if (sortedIndexOf(flowDates, date) >= 0) return 'period';
    if (predictedDates.has(date)) return 'predicted';
    return isFertile(nextStarts, date) ? 'fertile' : null;
  };
}
