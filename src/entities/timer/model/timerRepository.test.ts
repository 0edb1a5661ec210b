import { createTestDevice } from '../../../../dev/testing/testDevice';
import { openTestStore } from '../../../../dev/testing/testStore';
import { buildRounds, createTimer, pauseTimer, resumeTimer, skipPhase } from './timer';
import { listPomodoroRounds, readTimers, updateTimer } from './timerRepository';

const session = createTimer(buildRounds(3, 100, 20), 1000);
let device;
let database;

function changeSession(now, transformTimer) {
  return updateTimer(database, 'pomodoro', now, timer => transformTimer(timer, now));
}

async function listRoundEndTimes(startTime, now) {
  return (await listPomodoroRounds(database, startTime, now)).map(({ endedAt }) => endedAt);
}

beforeEach(async () => {
  device = createTestDevice();
  ({ database } = await openTestStore(device));
  await changeSession(1000, () => session);
});

it('keeps a timer across a restart', async () => {
  expect(await readTimers((await openTestStore(device)).database)).toEqual({ pomodoro: session });
});

it('counts rounds that ended without any write', async () => {
  expect(await listRoundEndTimes(0, 1250)).toEqual([1100, 1220]);
});

it('omits rounds that ended before startTime', async () => {
  await changeSession(1110, resumeTimer);
  expect(await listRoundEndTimes(1300, 9000)).toEqual([1340]);
});

it('keeps the end time of a round that precedes a pause', async () => {
  await changeSession(1110, pauseTimer);
  await changeSession(2110, resumeTimer);
  expect(await listRoundEndTimes(0, 2230)).toEqual([1100, 2220]);
});

it('does not count a skipped round', async () => {
  await changeSession(1099, skipPhase);
  expect(await listRoundEndTimes(0, 1150)).toEqual([]);
});

it('keeps finished rounds after a reset', async () => {
  await changeSession(1110, () => undefined);
  expect(await listRoundEndTimes(0, 9000)).toEqual([1100]);
});

it('counts a round once after a reset is undone', async () => {
  await changeSession(1110, () => undefined);
  await changeSession(1111, () => session);
  expect(await listRoundEndTimes(0, 1112)).toEqual([1100]);
});
