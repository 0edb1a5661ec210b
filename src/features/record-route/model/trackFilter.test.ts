import fc from 'fast-check';
import range from 'lodash-es/range';
import { getOffsetCoordinates } from '../../../../dev/samples/routes';
import { generateNoisyTrack } from '../../../../dev/testing/noisyTrack';
import type { TimedFix } from './fixRules';
import { TrackFilter } from './trackFilter';

const START_TIME = Date.parse('2027-01-08T09:00:00Z');

function filterFixes(fixes: TimedFix[]) {
  const filter = new TrackFilter('run');
  return [...fixes.flatMap(fix => filter.addFix(fix)), ...filter.endSegment()];
}

function measureDistance(fixes: TimedFix[]) {
  return Math.round(filterFixes(fixes).at(-1)?.distanceMeters ?? 0);
}

describe.each([
  { receiver: 'that measures speed', movingSpeed: 3, restingSpeed: 0.2 },
  { receiver: 'without speed', movingSpeed: null, restingSpeed: null },
])('with a receiver $receiver', ({ movingSpeed, restingSpeed }) => {
  function buildFix(second: number, northMeters: number, eastMeters = 0): TimedFix {
    return {
      ...getOffsetCoordinates(eastMeters, northMeters),
      time: START_TIME + second * 1000,
      elapsedMs: second * 1000,
      accuracyMeters: 5,
      speedMetersPerSecond: movingSpeed,
    };
  }

  const run = range(101).map(second => buildFix(second, 3 * second));

  it('measures a straight run to its last fix', () => {
    expect(measureDistance(run)).toBe(300);
  });

  it.each([20, 3600])('ignores a first fix that is %i s old', ageSeconds => {
    expect(measureDistance([{ ...buildFix(-ageSeconds, -100), elapsedMs: 0 }, ...run])).toBe(300);
  });

  it('ignores a first fix that is fresh but far away', () => {
    expect(filterFixes([buildFix(-1, 5000), ...run])).toEqual(filterFixes(run));
  });

  it.each<[string, Partial<TimedFix>]>([
    ['at 0, 0', { latitude: 0, longitude: 0 }],
    ['without a latitude', { latitude: NaN }],
    ['at an impossible speed', getOffsetCoordinates(400, 150)],
    ['with poor accuracy', { ...getOffsetCoordinates(60, 150), accuracyMeters: 90 }],
    ['with the previous timestamp', { ...getOffsetCoordinates(8, 150), time: run[50].time }],
    ['from the past', { time: START_TIME }],
  ])('ignores a fix %s', (_description, fields) => {
    const fixes = [...run.slice(0, 51), { ...buildFix(50.5, 151), ...fields }, ...run.slice(51)];
    expect(filterFixes(fixes)).toEqual(filterFixes(run));
  });

  it('keeps recording after a fix that is dated in the future', () => {
    const futureFix = { ...run[50], time: START_TIME + 86_400_000 };
    expect(measureDistance([...run.slice(0, 50), futureFix, ...run.slice(51)])).toBeGreaterThan(
      280,
    );
  });

  it('keeps the points after a lasting jump, without counting the jump', () => {
    const shiftedFixes = range(51, 101).map(second => buildFix(second, 3 * second, 200));
    expect(measureDistance([...run.slice(0, 51), ...shiftedFixes])).toBe(297);
  });

  it('counts a straight line across a gap in the signal', () => {
    expect(measureDistance([...run.slice(0, 15), ...run.slice(85)])).toBe(300);
  });

  it('adds no point in ten minutes of standing still', () => {
    const noise = fc.double({ min: -5, max: 5, noNaN: true });
    const offsets = fc.array(fc.tuple(noise, noise), { minLength: 600, maxLength: 600 });
    fc.assert(
      fc.property(offsets, positions => {
        const fixes = positions.map(([north, east], second) => ({
          ...buildFix(second, north, east),
          speedMetersPerSecond: restingSpeed,
        }));
        expect(filterFixes(fixes)).toEqual([]);
      }),
      { seed: 9, numRuns: 10 },
    );
  });

  it('adds no point when a resting position drifts far beyond its reported accuracy', () => {
    const fixes = range(600).map(second => ({
      ...buildFix(second, 25 * Math.sin(second / 50), 15 * Math.sin(second / 35)),
      speedMetersPerSecond: restingSpeed,
    }));
    expect(filterFixes(fixes)).toEqual([]);
  });

  it('measures a walk that is too slow to count as moving', () => {
    const fixes = range(2001).map(second => ({
      ...buildFix(second, 0.5 * second),
      speedMetersPerSecond: restingSpeed,
    }));
    expect(measureDistance(fixes)).toBeGreaterThan(950);
  });

  it('adds no distance for a ten-minute stop in mid-run', () => {
    const stop = range(51, 651).map(second => ({
      ...buildFix(second, 150 + 3 * Math.sin(second), 3 * Math.cos(1.7 * second)),
      speedMetersPerSecond: restingSpeed,
    }));
    const remainder = range(51, 101).map(second => buildFix(second + 600, 3 * second));
    expect(measureDistance([...run.slice(0, 51), ...stop, ...remainder])).toBe(300);
  });
});

describe('with fixes that scatter beyond their reported accuracy', () => {
  function measureNorthwardPath(
    northMeters: number[],
    scatterMeters,
    correlationSeconds,
    seed = 1,
  ) {
    const path = northMeters.map(y => ({ x: 0, y }));
    return measureDistance(generateNoisyTrack(path, { scatterMeters, correlationSeconds }, seed));
  }

  describe.each([
    [8, 0],
    [8, 10],
    [12, 0],
    [12, 10],
  ])('by %i m, correlated over %i s', (scatterMeters, correlationSeconds) => {
    it('adds no distance in ten minutes of standing still', () => {
      const distances = range(10).map(seed =>
        measureNorthwardPath(Array(600).fill(0), scatterMeters, correlationSeconds, seed),
      );
      expect(distances).toEqual(Array(10).fill(0));
    });

    it('measures a walk at 0.5 m/s within 10%', () => {
      const meters = measureNorthwardPath(range(0, 2000, 0.5), scatterMeters, correlationSeconds);
      expect(Math.abs(meters - 2000)).toBeLessThan(200);
    });
  });

  it('keeps the approach to a U-turn', () => {
    const northMeters = [...range(0, 300, 3), ...range(300, 0, -3)];
    expect(measureNorthwardPath(northMeters, 4, 0)).toBeGreaterThan(540);
  });
});
