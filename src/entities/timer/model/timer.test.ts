import fc from 'fast-check';
import {
  buildRounds,
  createTimer,
  extendTimer,
  getElapsedMs,
  getPosition,
  isTimerActive,
  listPhaseEnds,
  pauseTimer,
  resumeTimer,
  skipPhase,
} from './timer';

const timer = createTimer(buildRounds(2, 100, 20), 1000);

function listEndTimes(runningTimer) {
  return listPhaseEnds(runningTimer).map(({ time }) => time);
}

it.each([
  [1000, 0, 100],
  [1099, 0, 1],
  [1100, 1, 20],
  [1120, 2, 100],
  [1220, 3, 0],
  [9999, 3, 0],
])('at time %d is in phase %d with %d ms left', (now, phaseIndex, remainingMs) => {
  expect(getPosition(timer, now)).toEqual({ phaseIndex, remainingMs });
});

it('omits a rest of 0', () => {
  expect(buildRounds(2, 100, 0).map(({ type }) => type)).toEqual(['work', 'work']);
});

it('has no phase ends while paused', () => {
  expect(listEndTimes(pauseTimer(timer, 1050))).toEqual([]);
});

it('delays the remaining phase ends by the length of a pause', () => {
  expect(listEndTimes(resumeTimer(pauseTimer(timer, 1110), 2110))).toEqual([2120, 2220]);
});

it('starts the next phase at the time of a skip', () => {
  expect(listEndTimes(skipPhase(timer, 1030))).toEqual([1050, 1150]);
});

it('stays paused after a skip', () => {
  const skipped = skipPhase(pauseTimer(timer, 1030), 5000);
  expect(getPosition(skipped, 9000)).toEqual({ phaseIndex: 1, remainingMs: 20 });
});

it('runs the whole extension of a timer that finished long ago', () => {
  expect(listEndTimes(extendTimer(timer, 9000, 60))).toEqual([9060]);
});

it('has no negative elapsed time after the clock is set back', () => {
  expect(getElapsedMs(timer, 0)).toBe(0);
});

it('never finishes a stopwatch', () => {
  expect(isTimerActive(createTimer([], 0), 1e12)).toBe(true);
});

it('changes phase exactly at each listed end, after any sequence of actions', () => {
  const action = fc.constantFrom(pauseTimer, resumeTimer, skipPhase, (state, now) =>
    extendTimer(state, now, 60),
  );
  const property = fc.property(fc.array(fc.tuple(fc.nat(150), action)), steps => {
    let now = 0;
    let state = createTimer(buildRounds(8, 100, 20), now);
    for (const [delayMs, applyAction] of steps) {
      now += delayMs;
      state = applyAction(state, now);
    }
    for (const { phaseIndex, time } of listPhaseEnds(state)) {
      expect(getPosition(state, time - 1)).toEqual({ phaseIndex, remainingMs: 1 });
      expect(getPosition(state, time).phaseIndex).toBe(phaseIndex + 1);
    }
  });
  fc.assert(property, { seed: 6 });
});
