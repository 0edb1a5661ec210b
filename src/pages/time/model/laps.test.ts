import { formatCentiseconds, listLaps } from './laps';

it.each([
  [
    [3000, 4000, 6000],
    [null, 'fastest', 'slowest'],
  ],
  [[3000], [null]],
  [
    [1000, 2000],
    [null, null],
  ],
])('ranks the laps of split times %j', (splitTimesMs, expectedRanks) => {
  expect(listLaps(splitTimesMs).map(({ rank }) => rank)).toEqual(expectedRanks);
});

it('returns durations that add up to the total', () => {
  expect(listLaps([1009, 2018])).toMatchObject([
    { durationCentiseconds: 101, totalCentiseconds: 201 },
    { durationCentiseconds: 100 },
  ]);
});

it.each([
  [5, '00:00,05'],
  [366_199, '1:01:01,99'],
])('formats %d centiseconds', (centiseconds, expected) => {
  expect(formatCentiseconds(centiseconds, ',')).toBe(expected);
});
