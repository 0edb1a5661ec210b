import { createTimer, updateTimer } from '../../../src/entities/timer';
import { buildEnabledAlarm, type AlarmDraft } from '../../../src/pages/time/model/alarm';
import { saveAlarm } from '../../../src/pages/time/model/alarmRepository';
import type { Services } from '../../../src/shared/services';
import type { DataStore } from '../../../src/shared/storage';

const ALARMS: Omit<AlarmDraft, 'snoozeMinutes'>[] = [
  { id: 'run', hour: 6, minute: 45, label: 'Morning run', weekdays: [6, 0] },
  { id: 'work', hour: 7, minute: 15, label: 'Work', weekdays: [1, 2, 3, 4, 5] },
  { id: 'nap', hour: 14, minute: 30, label: '', weekdays: [] },
  { id: 'plants', hour: 19, minute: 30, label: 'Water the tomatoes', weekdays: [2, 5] },
];

export default async function addTimeSamples(
  { clock }: Pick<Services, 'clock'>,
  { database }: DataStore,
): Promise<void> {
  const now = clock.getTime();
  for (const draft of ALARMS) {
    const alarm = buildEnabledAlarm({ ...draft, snoozeMinutes: 10 }, now);
    await saveAlarm(database, { ...alarm, isEnabled: draft.weekdays.length > 0 });
  }
  await updateTimer(database, 'stopwatch', now, () => ({
    ...createTimer([], null),
    elapsedMs: 497_310,
    splitTimesMs: [92_410, 180_950, 279_120, 372_680, 463_040],
  }));
}
