import { createTestDevice } from '../../../../dev/testing/testDevice';
import { openTestStore } from '../../../../dev/testing/testStore';
import { writeSetting } from '../../../shared/storage';
import { updateCycleDay } from './cycleDayRepository';
import { listPeriodReminders } from './listPeriodReminders';
import { periodSetting } from './periodSettings';

async function listReminders(settings: object) {
  setTimeZone('Europe/London');
  const services = createTestDevice();
  services.clock.setTime('2027-03-26T22:00:00Z');
  const store = await openTestStore(services);
  await updateCycleDay(store.database, '2027-03-10', { flow: 'medium' });
  await writeSetting(store.database, periodSetting, { ...periodSetting.defaultValue, ...settings });
  return listPeriodReminders({ services, store });
}

it('keeps the local time of a daily reminder across a daylight-saving change', async () => {
  const reminders = await listReminders({ reminderTimes: ['21:00'] });
  expect(reminders.slice(0, 2).map(({ time }) => time)).toEqual(
    ['2027-03-27T21:00:00Z', '2027-03-28T20:00:00Z'].map(Date.parse),
  );
});

it('reminds two days before the predicted start', async () => {
  const reminders = await listReminders({ hasAdvanceReminder: true });
  expect(reminders.map(({ time }) => time)).toEqual([Date.parse('2027-04-05T09:00:00+01:00')]);
});

it('shows nothing that reveals the tool', async () => {
  const reminders = await listReminders({ reminderTimes: ['21:00'], hasAdvanceReminder: true });
  const visibleText = reminders.map(({ title, body, detail, icon }) => [title, body, detail, icon]);
  expect(reminders).toHaveLength(30);
  expect(visibleText.join()).not.toMatch(/period|cycle|pill|fertile|flow/i);
});
