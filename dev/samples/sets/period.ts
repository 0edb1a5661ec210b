import { updateCycleDay } from '../../../src/pages/period/model/cycleDayRepository';
import { periodSetting } from '../../../src/pages/period/model/periodSettings';
import { formatLocalDate } from '../../../src/shared/lib';
import type { Services } from '../../../src/shared/services';
import { writeSetting, type DataStore } from '../../../src/shared/storage';
import { addCycleHistory } from '../cycleHistory';

export default async function addPeriodSamples(
  { clock }: Services,
  { database }: DataStore,
): Promise<void> {
  const today = formatLocalDate(clock.getTime());
  await addCycleHistory(database, today, [28, 29, 27, 28, 28, 28, 19]);
  await updateCycleDay(database, today, { symptoms: ['headache', 'fatigue'], pill: true });
  await writeSetting(database, periodSetting, {
    enabledTrackers: ['symptoms', 'mood', 'pill', 'weight', 'note'],
    reminderTimes: ['21:00'],
    hasAdvanceReminder: true,
  });
}
