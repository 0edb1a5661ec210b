import { FakeAppLifecycle } from '../../../../dev/testing/fakeAppLifecycle';
import { FakeClock } from '../../../../dev/testing/fakeClock';
import { subscribeToRelock } from './relock';

let appLifecycle;
let clock;
let onTimeout;

beforeEach(() => {
  appLifecycle = new FakeAppLifecycle();
  clock = new FakeClock();
  onTimeout = jest.fn();
  subscribeToRelock({ appLifecycle, clock }, onTimeout);
});

function leaveApp(state, durationMs, wallClockShiftMs = 0) {
  appLifecycle.emitState(state);
  clock.advanceTime(durationMs);
  clock.setTime(new Date(clock.getTime() + wallClockShiftMs).toISOString());
  appLifecycle.emitState('active');
}

it.each([
  ['60 s in the background', 60_000, 0],
  ['an hour, with the clock set back to the minute of leaving', 3_600_000, -3_590_000],
])('locks after %s', (_description, durationMs, wallClockShiftMs) => {
  leaveApp('background', durationMs, wallClockShiftMs);
  expect(onTimeout).toHaveBeenCalledTimes(1);
});

it('does not add up separate periods in the background', () => {
  leaveApp('background', 59_999);
  leaveApp('background', 59_999);
  expect(onTimeout).not.toHaveBeenCalled();
});

it.each([-3_600_000, 3_600_000])('ignores a wall clock shift of %d ms', wallClockShiftMs => {
  leaveApp('background', 10_000, wallClockShiftMs);
  expect(onTimeout).not.toHaveBeenCalled();
});

it('does not count time under a system prompt', () => {
  leaveApp('inactive', 120_000);
  expect(onTimeout).not.toHaveBeenCalled();
});
