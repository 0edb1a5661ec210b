import sortBy from 'lodash-es/sortBy';
import type { CycleDay, Symptom } from './cycleDay';
import { countDaysBetween } from '../../../shared/lib';
import { isCycleComplete, type Cycle } from './cycles';

export const MIN_PATTERN_CYCLE_COUNT = 3;
const MAX_PATTERN_CYCLE_COUNT = 12;

export interface SymptomPattern {
  symptom: Symptom;
  /** For each cycle day, the fraction of the cycles in which the symptom was logged. */
  frequencies: number[];
  /** The longest run of cycle days at the highest frequency, counted from 1. */
  peak: { firstDay: number; lastDay: number };
}

export interface Pattern {
  cycles: Cycle[];
  /** In order of their peaks. Symptoms that were never logged are left out. */
  symptoms: SymptomPattern[];
}

export function selectPatternCycles(cycles: Cycle[]): Cycle[] {
  return cycles.filter(isCycleComplete).slice(-MAX_PATTERN_CYCLE_COUNT);
}

function findPeak(counts: number[]): SymptomPattern['peak'] {
  const maxCount = Math.max(...counts);
  let peak = { firstDay: 1, lastDay: 0 };
  let firstDay = 1;
  for (let day = 1; day <= counts.length; day++) {
    if (counts[day - 1] < maxCount) firstDay = day + 1;
    else if (day - firstDay > peak.lastDay - peak.firstDay) peak = { firstDay, lastDay: day };
  }
  return peak;
}

/** Those of `days` that lie outside `cycles` are ignored. */
export function buildPattern(cycles: Cycle[], days: CycleDay[]): Pattern {
  const columnCount = Math.max(0, ...cycles.map(({ lengthDays }) => lengthDays));
  const countsBySymptom = new Map<Symptom, number[]>();
  for (const { date, symptoms } of days) {
    const cycle = cycles.find(
      ({ startDate, endDate }) => startDate <= date && endDate !== null && date <= endDate,
    );
    if (!cycle) continue;
    for (const symptom of symptoms) {
      const counts = countsBySymptom.get(symptom) ?? new Array<number>(columnCount).fill(0);
      counts[countDaysBetween(cycle.startDate, date)]++;
      countsBySymptom.set(symptom, counts);
    }
  }
  const symptoms = [...countsBySymptom].map(([symptom, counts]) => ({
    symptom,
    frequencies: counts.map(count => count / cycles.length),
    peak: findPeak(counts),
  }));
  return { cycles, symptoms: sortBy(symptoms, ({ peak }) => peak.firstDay) };
}
