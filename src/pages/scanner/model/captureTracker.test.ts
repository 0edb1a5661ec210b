import { INITIAL_TRACKER, trackCapture, trackFrame } from './captureTracker';

const FRAME_INTERVAL_MS = 100;

function buildCorners(left, right) {
  return [
    { x: left, y: 0.1 },
    { x: right, y: 0.1 },
    { x: right, y: 0.9 },
    { x: left, y: 0.9 },
  ];
}

const PAGE = { corners: buildCorners(0.1, 0.8), signature: [1, 1], brightness: 140, isSharp: true };
const SHIFTED_PAGE = { ...PAGE, corners: buildCorners(0.25, 0.95) };
const OTHER_PAGE = { ...PAGE, signature: [0.8, 1.2] };
const NO_PAGE = { ...PAGE, corners: null, signature: null };

function repeatFrames(count, ...frames) {
  return Array.from({ length: count }, () => frames).flat();
}

function runAutoCapture(frames) {
  let tracker = INITIAL_TRACKER;
  const captureTimes = [];
  frames.forEach((frame, frameIndex) => {
    const time = frameIndex * FRAME_INTERVAL_MS;
    tracker = trackFrame(tracker, { ...frame, time });
    if (tracker.countdownProgress === 1) {
      captureTimes.push(time);
      tracker = trackCapture(tracker);
    }
  });
  return { tracker, captureTimes };
}

it('captures a steady page once, after one second', () => {
  expect(runAutoCapture(repeatFrames(60, PAGE)).captureTimes).toEqual([1000]);
});

it.each([
  ['moving', [PAGE, SHIFTED_PAGE]],
  ['blurred', [{ ...PAGE, isSharp: false }]],
  ['dark', [{ ...PAGE, brightness: 20 }]],
])('does not capture a %s page', (_description, frames) => {
  expect(runAutoCapture(repeatFrames(30, ...frames)).captureTimes).toEqual([]);
});

it('does not capture the same page again after the phone moves', () => {
  const frames = [...repeatFrames(15, PAGE), ...repeatFrames(30, SHIFTED_PAGE)];
  expect(runAutoCapture(frames).captureTimes).toHaveLength(1);
});

it('captures another page that is put in the same position', () => {
  const frames = [...repeatFrames(15, PAGE), ...repeatFrames(15, OTHER_PAGE)];
  expect(runAutoCapture(frames).captureTimes).toHaveLength(2);
});

it('captures a similar page after the first has left the view', () => {
  const frames = [
    ...repeatFrames(15, PAGE),
    ...repeatFrames(8, NO_PAGE),
    ...repeatFrames(15, PAGE),
  ];
  expect(runAutoCapture(frames).captureTimes).toHaveLength(2);
});

it('keeps the outline over a missed frame', () => {
  expect(runAutoCapture([PAGE, NO_PAGE]).tracker.pageFrame.corners).toEqual(PAGE.corners);
});

it.each([
  ['findPage', NO_PAGE],
  ['tooDark', { ...NO_PAGE, brightness: 20 }],
  ['moveCloser', { ...PAGE, corners: buildCorners(0.45, 0.55) }],
  ['holdStill', PAGE],
])('gives the hint %s', (expectedHint, frame) => {
  expect(runAutoCapture([frame]).tracker.hint).toBe(expectedHint);
});
