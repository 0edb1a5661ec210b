import sum from 'lodash-es/sum';
import { createEmptyDay, type CycleDay, type Symptom } from '../../src/pages/period/model/cycleDay';
import { saveCycleDay } from '../../src/pages/period/model/cycleDayRepository';
import type { Database } from '../../src/shared/database';
import { addCalendarDays } from '../../src/shared/lib';

const PERIOD_FLOWS = ['medium', 'heavy', 'medium', 'light', 'light'] as const;
const TYPICAL_SYMPTOM_DAYS: [Symptom, number][] = [
  ['cramps', 2],
  ['backPain', 3],
  ['headache', 18],
  ['fatigue', 21],
  ['bloating', 25],
  ['cravings', 26],
];

function buildDay(date: string, cycleIndex: number, dayNumber: number): CycleDay {
  const spreadDays = 1 + (cycleIndex % 3);
  const symptoms = TYPICAL_SYMPTOM_DAYS.filter(
    ([, typicalDay]) => Math.abs(dayNumber - typicalDay) <= spreadDays,
  ).map(([symptom]) => symptom);
  return { ...createEmptyDay(date), flow: PERIOD_FLOWS.at(dayNumber - 1) ?? 'none', symptoms };
}

/** Logs consecutive cycles. The last of `lengthsDays` is the current one, which reaches `today`. */
export function addCycleHistory(
  database: Database,
  today: string,
  lengthsDays: number[],
  dailyValues: Partial<CycleDay> = {},
): Promise<void> {
  return database.runTransaction(async transaction => {
    let date = addCalendarDays(today, 1 - sum(lengthsDays));
    for (const [cycleIndex, lengthDays] of lengthsDays.entries()) {
      for (let dayNumber = 1; dayNumber <= lengthDays; dayNumber++) {
        await saveCycleDay(transaction, {
          ...buildDay(date, cycleIndex, dayNumber),
          ...dailyValues,
        });
        date = addCalendarDays(date, 1);
      }
    }
  });
}
