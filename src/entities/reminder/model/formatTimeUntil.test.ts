import { formatTimeUntil } from './formatTimeUntil';

it.each([
  [0.5, 'in 1 min'],
  [60, 'in 1 h'],
  [147, 'in 2 h 27 min'],
  [1445, 'in 1 d'],
  [1560, 'in 1 d 2 h'],
])('writes %d minutes as "%s"', (minutes, expected) => {
  expect(formatTimeUntil(minutes * 60_000, 0)).toBe(expected);
});
