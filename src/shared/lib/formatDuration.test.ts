import { formatDuration } from './formatDuration';

it.each([
  [0, '0:00'],
  [245.9, '4:05'],
  [3845, '1:04:05'],
])('formats %d seconds as %s', (totalSeconds, expected) => {
  expect(formatDuration(totalSeconds)).toBe(expected);
});
