import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import fc from 'fast-check';
import { getZonedDate } from '../../../entities/saved-location';
import { addCalendarDays } from '../../../shared/lib';
import { computeSunDay, findNextPrayer, listPrayerTimes } from './sunDay';
import { ASR_SCHOOLS, calculationSetting, HIGH_LATITUDE_RULES, METHODS } from './sunSettings';

const SETTINGS = calculationSetting.defaultValue;
const LONDON = { latitude: 51.5, longitude: 0, timeZone: 'Europe/London' };
const TROMSO = { latitude: 69.65, longitude: 18.96, timeZone: 'Europe/Oslo' };
const USHUAIA = { latitude: -54.8, longitude: -68.3, timeZone: 'America/Argentina/Ushuaia' };
const MCMURDO = { latitude: -77.85, longitude: 166.67, timeZone: 'Antarctica/McMurdo' };

function getTimes(location, date: string, settings = {}) {
  const { prayerTimes } = computeSunDay(location, { ...SETTINGS, ...settings }, date);
  return Object.fromEntries(prayerTimes.map(({ prayer, time }) => [prayer, time]));
}

it.each([
  ['London', LONDON, '2027-06-21'],
  ['Ushuaia', USHUAIA, '2027-12-21'],
])('separates Isha from the next Fajr at midsummer in %s', (_name, location, date) => {
  const gapMs = getTimes(location, addCalendarDays(date, 1)).fajr - getTimes(location, date).isha;
  expect(gapMs).toBeGreaterThan(4 * millisecondsInHour);
});

it.each([
  ['polarDay', '2027-06-21', TROMSO, true],
  ['polarNight', '2027-12-21', TROMSO, true],
  ['polarNight', '2027-06-21', MCMURDO, true],
  ['regular', '2027-03-21', TROMSO, false],
])('reports %s on %s', (kind, date, location, isEstimate) => {
  expect(computeSunDay(location, SETTINGS, date)).toMatchObject({ daylight: { kind }, isEstimate });
});

it('gives five ascending times at any position on any day', () => {
  const locations = fc.record({
    latitude: fc.integer({ min: -900, max: 900 }).map(tenths => tenths / 10),
    longitude: fc.integer({ min: -180, max: 180 }),
    timeZone: fc.constant('UTC'),
  });
  const settings = fc.record({
    method: fc.constantFrom(...METHODS),
    asrSchool: fc.constantFrom(...ASR_SCHOOLS),
    highLatitudeRule: fc.constantFrom(...HIGH_LATITUDE_RULES),
  });
  const property = fc.property(locations, fc.nat(365), settings, (location, dayIndex, options) => {
    const times = Object.values(
      getTimes(location, addCalendarDays('2028-01-01', dayIndex), options),
    );
    const gapsMs = times.slice(1).map((time, index) => time - times[index]);
    expect(Math.min(...gapsMs)).toBeGreaterThan(0);
  });
  fc.assert(property, { seed: 6, numRuns: 300 });
});

it('keeps the requested day across the date line', () => {
  const apia = { latitude: -13.83, longitude: -171.77, timeZone: 'Pacific/Apia' };
  expect(getZonedDate(getTimes(apia, '2027-06-21').dhuhr, apia.timeZone)).toBe('2027-06-21');
});

it.each(['Pacific/Kiritimati', 'Pacific/Honolulu'])('ignores the phone zone %s', timeZone => {
  const expected = getTimes(LONDON, '2027-01-08');
  setTimeZone(timeZone);
  expect(getTimes(LONDON, '2027-01-08')).toEqual(expected);
});

it('moves only the prayer that has an offset', () => {
  const times = getTimes(LONDON, '2027-01-08');
  const offsetMinutes = { ...SETTINGS.offsetMinutes, isha: -7 };
  expect(getTimes(LONDON, '2027-01-08', { offsetMinutes })).toEqual({
    ...times,
    isha: times.isha - 7 * millisecondsInMinute,
  });
});

it("finds yesterday's Isha after midnight", () => {
  const reykjavik = { latitude: 64.15, longitude: -21.94, timeZone: 'Atlantic/Reykjavik' };
  const prayerTimes = listPrayerTimes(reykjavik, SETTINGS, '2027-06-21', [-1, 0, 1]);
  expect(findNextPrayer(prayerTimes, Date.parse('2027-06-21T00:15:00Z'))).toMatchObject({
    prayer: 'isha',
    date: '2027-06-20',
  });
});

it('puts Asr one minute after the astronomical time for the Dubai method', () => {
  const dubai = { latitude: 25.08, longitude: 55.31, timeZone: 'Asia/Dubai' };
  const { asr } = getTimes(dubai, '2027-01-08', { method: 'Dubai' });
  expect(asr - getTimes(dubai, '2027-01-08').asr).toBe(millisecondsInMinute);
});

it.each(['UmmAlQura', 'MoonsightingCommittee'])(
  'keeps Isha before the next Fajr in polar day with %s',
  method => {
    const { isha } = getTimes(MCMURDO, '2027-12-21', { method });
    expect(isha).toBeLessThan(getTimes(MCMURDO, '2027-12-22', { method }).fajr);
  },
);
