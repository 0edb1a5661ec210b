import fc from 'fast-check';
import mean from 'lodash-es/mean';
import range from 'lodash-es/range';
import sum from 'lodash-es/sum';
import { addCalendarDays } from '../../../shared/lib';
import { createEmptyDay } from './cycleDay';
import { deriveCycles, predictLengths, predictNextStart } from './cycles';
import { buildPattern, selectPatternCycles } from './pattern';
import { buildHistory, createPhaseLookup } from './phases';

const PROPERTY_OPTIONS = { seed: 6, numRuns: 100 };

function getDate(dayIndex: number) {
  return addCalendarDays('2024-01-01', dayIndex);
}

/** Each cycle has 5 days of flow. The current one follows `lengths`, and is at `currentDay`. */
function createHistory(lengths: number[], currentDay = 10) {
  const todayIndex = sum(lengths) + currentDay - 1;
  const flowIndexes = range(lengths.length + 1)
    .map(cycleIndex => sum(lengths.slice(0, cycleIndex)))
    .flatMap(startIndex => range(startIndex, startIndex + 5))
    .filter(dayIndex => dayIndex <= todayIndex);
  return buildHistory(flowIndexes.map(getDate), getDate(todayIndex));
}

function listPhaseIndexes(history, phase: string, dayIndexes: number[]) {
  const getPhase = createPhaseLookup(history);
  return dayIndexes.filter(dayIndex => getPhase(getDate(dayIndex)) === phase);
}

describe('deriveCycles', () => {
  const flowFlags = fc.array(fc.boolean(), { minLength: 1, maxLength: 150, size: 'max' });

  function deriveFromFlags(flags: boolean[]) {
    const flowDates = range(flags.length)
      .filter(index => flags[index])
      .map(getDate);
    return deriveCycles(flowDates, getDate(flags.length - 1));
  }

  it('starts a cycle exactly where flow follows two days without it', () => {
    const property = fc.property(flowFlags, flags => {
      const expected = range(flags.length).filter(
        index => flags[index] && !flags[index - 1] && !flags[index - 2],
      );
      expect(deriveFromFlags(flags).map(cycle => cycle.startDate)).toEqual(expected.map(getDate));
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('counts each day from the first flow to today once', () => {
    const property = fc.property(flowFlags, flags => {
      const cycles = deriveFromFlags([true, ...flags]);
      expect(sum(cycles.map(cycle => cycle.lengthDays))).toBe(flags.length + 1);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('counts whole days across a daylight-saving change', () => {
    setTimeZone('America/Santiago');
    const [cycle] = deriveCycles(['2026-08-20', '2026-09-17'], '2026-09-20');
    expect(cycle).toMatchObject({ endDate: '2026-09-16', lengthDays: 28 });
  });
});

describe('prediction', () => {
  it.each([
    ['no complete cycle', [], 28],
    ['five 28-day cycles before a pregnancy', [28, 28, 28, 28, 28, 320], 28],
    ['regular 50-day cycles', [50, 50, 50], 50],
    ['a 99-day cycle', [99], 99],
    ['a 100-day gap', [100], 28],
    ['seven cycles', [90, 30, 30, 30, 30, 30, 30], 30],
  ])('predicts the length after %s', (_name, lengths, expected) => {
    expect(predictLengths(createHistory(lengths).cycles).lengthDays).toBe(expected);
  });

  it('adds the mean of the last six complete cycles to the current start', () => {
    const property = fc.property(fc.array(fc.integer({ min: 7, max: 130 })), lengths => {
      const recentLengths = lengths.filter(length => length <= 99).slice(-6);
      const expectedLength = recentLengths.length === 0 ? 28 : Math.round(mean(recentLengths));
      expect(predictNextStart(createHistory(lengths).cycles)).toBe(
        getDate(sum(lengths) + expectedLength),
      );
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('stops predicting after 99 days without a period', () => {
    expect(predictNextStart(createHistory([28], 100).cycles)).toBeNull();
  });
});

describe('phases', () => {
  it('marks 19 to 13 days before each next start as fertile', () => {
    const property = fc.property(fc.integer({ min: 24, max: 99 }), length => {
      const expected = [length, 2 * length].flatMap(start => range(start - 19, start - 12));
      expect(listPhaseIndexes(createHistory([length]), 'fertile', range(-30, 2 * length))).toEqual(
        expected,
      );
    });
    fc.assert(property, { ...PROPERTY_OPTIONS, numRuns: 25 });
  });

  it('marks no fertile window at the end of a long gap', () => {
    expect(listPhaseIndexes(createHistory([300]), 'fertile', range(300))).toEqual([]);
  });

  it('predicts the rest of an ongoing period', () => {
    expect(listPhaseIndexes(createHistory([], 2), 'predicted', range(20))).toEqual([2, 3, 4]);
  });

  it('predicts no further period while one is late', () => {
    expect(listPhaseIndexes(createHistory([], 32), 'predicted', range(200))).toEqual(range(28, 33));
  });
});

describe('pattern', () => {
  function buildCrampsPattern(lengths: number[], dayIndexes: number[]) {
    const days = dayIndexes.map(index => ({
      ...createEmptyDay(getDate(index)),
      symptoms: ['cramps'],
    }));
    return buildPattern(selectPatternCycles(createHistory(lengths).cycles), days).symptoms;
  }

  it('gives the share of cycles for each cycle day', () => {
    const [{ frequencies }] = buildCrampsPattern([20, 30, 25], [0, 1, 21, 22, 51, 52]);
    expect(frequencies.slice(0, 4)).toEqual([1 / 3, 1, 2 / 3, 0]);
  });

  it('takes the longest run at the highest frequency as the peak', () => {
    expect(buildCrampsPattern([28], [0, 4, 5, 6, 9])[0].peak).toEqual({ firstDay: 5, lastDay: 7 });
  });

  it('ignores symptoms outside complete cycles', () => {
    expect(buildCrampsPattern([28, 300, 28], [-1, 30, 357])).toEqual([]);
  });
});
