import fc from 'fast-check';
import {
  computeDeclination,
  computeQibla,
  getDirection,
  getTurnDegrees,
  roundDegrees,
} from './bearings';
import { applyReading, INITIAL_COMPASS_STATE } from './compassState';

function applyHeadings(headings: number[], reference = null) {
  return headings.reduce(
    (state, magneticDegrees) =>
      applyReading(state, { magneticDegrees, errorDegrees: null }, reference),
    INITIAL_COMPASS_STATE,
  );
}

it('turns the dial by one degree from 359° to 0°', () => {
  const before = applyHeadings([120, 240, 359]).unwrappedDegrees;
  expect(applyHeadings([120, 240, 359, 0]).unwrappedDegrees - before).toBe(1);
});

it('takes the shortest turn to any heading', () => {
  const degrees = fc.integer({ min: -90, max: 359 });
  const property = fc.property(fc.array(degrees), degrees, (headings, heading) => {
    const before = applyHeadings(headings).unwrappedDegrees;
    const after = applyHeadings([...headings, heading]).unwrappedDegrees;
    expect(Math.abs(after - before)).toBeLessThanOrEqual(180);
    expect(getTurnDegrees(after, heading)).toBe(0);
  });
  fc.assert(property, { seed: 6 });
});

it('corrects magnetic north by 27° in Cape Town', () => {
  const capeTown = { latitude: -33.92, longitude: 18.42 };
  const declinationDegrees = computeDeclination(capeTown, Date.parse('2027-01-08'));
  const { headingDegrees } = applyHeadings([0], { declinationDegrees, qiblaDegrees: 23 });
  expect(roundDegrees(headingDegrees)).toBe(333);
});

it('rounds 359.6° to 0°', () => {
  expect(roundDegrees(359.6)).toBe(0);
});

it.each([
  [350, 'n'],
  [23, 'ne'],
  [-90, 'w'],
])('names %d° %s', (degrees, expected) => {
  expect(getDirection(degrees)).toBe(expected);
});

it.each([
  [null, false],
  [15, false],
  [40, true],
])('maps an error of %s to needsCalibration %s', (errorDegrees, expected) => {
  const state = applyReading(INITIAL_COMPASS_STATE, { magneticDegrees: 0, errorDegrees }, null);
  expect(state.needsCalibration).toBe(expected);
});

it.each([
  [21.4225, 39.8262, 0],
  [51.5, 0, 4_785],
  [-21.4225, -140.1738, 20_020],
])('measures from %d, %d to the Kaaba as about %d km', (latitude, longitude, expected) => {
  expect(computeQibla({ latitude, longitude }).distanceMeters / 1000).toBeCloseTo(expected, -2);
});
