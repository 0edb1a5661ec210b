import { listTimeZones } from './timeZones';

it('puts the zone of the position first', () => {
  const zones = listTimeZones({ latitude: 21.42, longitude: 39.83 }, 'Europe/London');
  expect(zones[0]).toBe('Asia/Riyadh');
});

it('offers both zones of a border town', () => {
  expect(listTimeZones({ latitude: 65.85, longitude: 24.15 }, 'Europe/London')).toEqual(
    expect.arrayContaining(['Europe/Helsinki', 'Europe/Stockholm']),
  );
});
