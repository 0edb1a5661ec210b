import { normalizeHemisphere, parseCoordinate } from './parseCoordinate';

it.each([
  ['51.5', 'latitude', 51.5],
  ['51,5', 'latitude', 51.5],
  ['51.5 N', 'latitude', 51.5],
  [' n51.5° ', 'latitude', 51.5],
  ['33.9° S', 'latitude', -33.9],
  ['-33.9 S', 'latitude', -33.9],
  ['−33,9', 'latitude', -33.9],
  ['٢١٫٤', 'latitude', 21.4],
  ['0.0 E', 'longitude', 0],
  ['122.4w', 'longitude', -122.4],
  ['-180', 'longitude', -180],
] as const)('reads %j as a %s of %d', (text, axis, expected) => {
  expect(parseCoordinate(text, axis)).toBe(expected);
});

it.each([
  ['', 'latitude'],
  ['N', 'latitude'],
  ['90.1', 'latitude'],
  ['51.5 E', 'latitude'],
  ['-51.5 N', 'latitude'],
  ['N 51.5 S', 'latitude'],
  ['5°3', 'latitude'],
  ['181', 'longitude'],
  ['1e2', 'longitude'],
] as const)('rejects %j as a %s', (text, axis) => {
  expect(parseCoordinate(text, axis)).toBeNull();
});

it.each([
  ['13,4 o', { E: 'O', W: 'W' }, 13.4],
  ['13,4 O', { E: 'E', W: 'O' }, -13.4],
  ['13,4 W', { E: 'E', W: 'O' }, -13.4],
])('reads %j with the translated labels %j as %d', (text, labels, expected) => {
  expect(parseCoordinate(normalizeHemisphere(text, labels), 'longitude')).toBe(expected);
});
