import { getZonedDate, isSupportedTimeZone } from './zonedDate';

it.each([
  ['2027-01-01T00:30:00Z', 'America/Los_Angeles', '2026-12-31'],
  ['2027-06-21T23:30:00Z', 'Europe/London', '2027-06-22'],
  ['2027-01-21T23:30:00Z', 'Europe/London', '2027-01-21'],
  ['2027-02-28T10:00:00Z', 'Pacific/Kiritimati', '2027-03-01'],
])('reads %s in %s as %s', (instant, timeZone, expected) => {
  expect(getZonedDate(Date.parse(instant), timeZone)).toBe(expected);
});

it('rejects an unknown zone name', () => {
  expect(isSupportedTimeZone('Europe/Atlantis')).toBe(false);
});
