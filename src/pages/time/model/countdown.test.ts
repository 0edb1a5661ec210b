import { appendDigits, parseDurationMs } from './countdown';

it.each([
  ['', '00', ''],
  ['5', '00', '500'],
  ['12345', '00', '123450'],
  ['123456', '7', '123456'],
])('appends to %j the digits %j', (digits, typedDigits, expected) => {
  expect(appendDigits(digits, typedDigits)).toBe(expected);
});

it.each([
  ['90', 90_000],
  ['130', 90_000],
  ['10005', 3_605_000],
])('parses the digits %j', (digits, expectedMs) => {
  expect(parseDurationMs(digits)).toBe(expectedMs);
});
