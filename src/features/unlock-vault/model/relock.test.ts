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

function leaveApp(state, awakeMs, wallClockShiftMs = 0) {
  appLifecycle.emitState(state);
  clock.advanceTime(awakeMs);
  clock.setTime(new Date(clock.getTime() + wallClockShiftMs).toISOString());
  appLifecycle.emitState('active');
}

it.each([
  ['60 s in the background', 60_000, 0],
  ['sleep, which stops the monotonic clock', 1_000, 3_600_000],
  ['five minutes, with the clock turned back by as much', 300_000, -300_000],
  ['20 s, with the clock turned back', 20_000, -15_000],
])('locks after %s', (_description, awakeMs, wallClockShiftMs) => {
  leaveApp('background', awakeMs, wallClockShiftMs);
  expect(onTimeout).toHaveBeenCalledTimes(1);
});

it('does not add up separate periods in the background', () => {
  leaveApp('background', 59_999);
  leaveApp('background', 59_999);
  expect(onTimeout).not.toHaveBeenCalled();
});

it('tolerates a small clock correction', () => {
  leaveApp('background', 10_000, -500);
  expect(onTimeout).not.toHaveBeenCalled();
});

it('does not count time under a system prompt', () => {
  leaveApp('inactive', 120_000);
  expect(onTimeout).not.toHaveBeenCalled();
});
