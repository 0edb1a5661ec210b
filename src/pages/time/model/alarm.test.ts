import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { lightFormat } from 'date-fns/lightFormat';
import fc from 'fast-check';
import { createTestDevice } from '../../../../dev/testing/testDevice';
import { handleNotificationEvent } from '../../../features/schedule-reminders';
import { getStorage } from '../../../shared/storage';
import { timeTool } from '..';
import {
  buildEnabledAlarm,
  getNextRingTime,
  isAlarmRinging,
  listUpcomingOccurrences,
  WEEKDAYS,
} from './alarm';
import { saveAlarm } from './alarmRepository';

const DRAFT = { id: 'a', hour: 6, minute: 0, label: '', weekdays: WEEKDAYS, snoozeMinutes: 9 };

describe('without a screen', () => {
  let device;

  function changeTimeZone(timeZone) {
    setTimeZone(timeZone);
    return device.notifications.emitEvent({ type: 'timeZoneChange' });
  }

  async function enableAlarm(isoInstant, changes = {}) {
    device = createTestDevice();
    device.clock.setTime(isoInstant);
    device.notifications.subscribeToEvents(event =>
      handleNotificationEvent(device, [timeTool], event),
    );
    const { database } = (await getStorage(device)).mainStore;
    await saveAlarm(database, buildEnabledAlarm({ ...DRAFT, ...changes }, device.clock.getTime()));
    await changeTimeZone('Europe/London');
  }

  /** Returns the local times of the deliveries up to `isoInstant`. */
  async function deliverUntil(isoInstant) {
    device.clock.setTime(isoInstant);
    const delivered = await device.notifications.deliverDueNotifications();
    return delivered.map(({ time }) => lightFormat(time, 'MM-dd HH:mm'));
  }

  it.each([
    ['2027-03-26T12:00Z', '2027-03-29T12:00Z', ['03-27 06:00', '03-28 06:00', '03-29 06:00']],
    ['2027-10-29T12:00Z', '2027-11-01T12:00Z', ['10-30 06:00', '10-31 06:00', '11-01 06:00']],
  ])('rings at 06:00 across the daylight-saving change after %s', async (start, end, expected) => {
    await enableAlarm(start);
    expect(await deliverUntil(end)).toEqual(expected);
  });

  it.each([
    ['skipped', '2027-03-27T12:00Z', '2027-03-28T12:00Z', '03-28 02:30'],
    ['repeated', '2027-10-30T12:00Z', '2027-10-31T12:00Z', '10-31 01:30'],
  ])('rings once in a %s hour', async (_name, start, end, expected) => {
    await enableAlarm(start, { hour: 1, minute: 30 });
    expect(await deliverUntil(end)).toEqual([expected]);
  });

  it.each(['Asia/Tokyo', 'America/New_York'])('rings at 06:00 after a move to %s', async zone => {
    await enableAlarm('2027-01-08T12:00Z', { weekdays: [] });
    await changeTimeZone(zone);
    expect(await deliverUntil('2027-01-12T12:00Z')).toEqual(['01-09 06:00']);
  });

  it('does not ring twice on one date after a move to an earlier zone', async () => {
    await enableAlarm('2027-01-08T12:00Z');
    await deliverUntil('2027-01-09T06:10Z');
    await changeTimeZone('Atlantic/Azores');
    expect(await deliverUntil('2027-01-10T12:00Z')).toEqual(['01-10 06:00']);
  });

  it('keeps an undelivered alarm whose time in the old zone has passed', async () => {
    await enableAlarm('2027-01-08T12:00Z');
    device.clock.setTime('2027-01-09T08:00Z');
    await changeTimeZone('America/New_York');
    expect(await deliverUntil('2027-01-09T12:00Z')).toEqual(['01-09 06:00']);
  });

  it.each([
    ['Europe/Berlin', { kind: 'alarm', canSnooze: true }],
    ['Asia/Tokyo', { kind: 'reminder', body: 'Alarm missed because the time zone changed' }],
  ])('notifies once when a move to %s skips its time', async (zone, expected) => {
    await enableAlarm('2027-01-09T05:30Z');
    await changeTimeZone(zone);
    await changeTimeZone(zone);
    await deliverUntil('2027-01-09T05:31Z');
    await deliverUntil('2027-01-09T12:00Z');
    expect(device.notifications.delivered).toMatchObject([
      { ...expected, time: Date.parse('2027-01-09T05:30:10Z') },
    ]);
  });

  it('does not ring again after a move to a later zone', async () => {
    await enableAlarm('2027-01-08T12:00Z');
    await deliverUntil('2027-01-09T06:10Z');
    await changeTimeZone('Europe/Berlin');
    expect(await deliverUntil('2027-01-10T12:00Z')).toEqual(['01-10 06:00']);
  });

  it('rings only on its weekdays', async () => {
    await enableAlarm('2027-01-08T12:00Z', { weekdays: [0, 3] });
    expect(await deliverUntil('2027-01-15T12:00Z')).toEqual(['01-10 06:00', '01-13 06:00']);
  });

  it.each([
    ['snooze', ['01-09 06:10']],
    ['dismiss', []],
  ])('after the %s button rings at %j', async (action, expected) => {
    await enableAlarm('2027-01-08T12:00Z', { weekdays: [] });
    await deliverUntil('2027-01-09T06:01Z');
    await device.notifications.pressAction(device.notifications.delivered[0], action);
    expect(await deliverUntil('2027-01-12T12:00Z')).toEqual(expected);
  });
});

it('lists one occurrence a day at the local time, in any zone and season', () => {
  const zones = ['Europe/London', 'America/Santiago', 'Australia/Lord_Howe', 'Asia/Kathmandu'];
  const property = fc.property(
    fc.constantFrom(...zones),
    fc.integer({ min: Date.parse('2027-01-01'), max: Date.parse('2029-01-01') }),
    fc.record({ hour: fc.integer({ min: 4, max: 22 }), minute: fc.nat(59) }),
    (zone, now, { hour, minute }) => {
      setTimeZone(zone);
      const alarm = buildEnabledAlarm({ ...DRAFT, hour, minute }, now);
      const dates = listUpcomingOccurrences(alarm, now).map(({ time }) => new Date(time));
      expect(dates.length).toBeGreaterThanOrEqual(30);
      for (const [index, date] of dates.entries()) {
        const dayOffset = Math.round((date - dates[0]) / millisecondsInDay);
        expect([dayOffset, date.getHours(), date.getMinutes()]).toEqual([index, hour, minute]);
      }
    },
  );
  fc.assert(property, { seed: 6, numRuns: 50 });
});

it.each([
  [-1, false],
  [0, true],
  [59, true],
  [60, false],
])('%d minutes after 23:30, isAlarmRinging is %s', (minutes, expected) => {
  const alarm = buildEnabledAlarm({ ...DRAFT, hour: 23, minute: 30 }, Date.parse('2027-01-08'));
  const now = Date.parse('2027-01-08T23:30Z') + minutes * millisecondsInMinute;
  expect(isAlarmRinging(alarm, now)).toBe(expected);
});

it('does not ring for a time just before it was enabled', () => {
  const now = Date.parse('2027-01-08T06:05Z');
  expect(isAlarmRinging(buildEnabledAlarm(DRAFT, now), now)).toBe(false);
});

it('finds the next ring of a weekly alarm that has just rung', () => {
  const now = new Date(2027, 0, 8, 6, 1).getTime();
  const draft = { id: 'weekly', hour: 6, minute: 0, label: '', weekdays: [5], snoozeMinutes: 10 };
  expect(getNextRingTime([buildEnabledAlarm(draft, now)], now)).toBe(
    new Date(2027, 0, 15, 6).getTime(),
  );
});
