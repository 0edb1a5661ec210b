import sum from 'lodash-es/sum';
import { computeCrossProduct, computeDistance } from '../../../shared/imaging/geometry';
import type { Corners, FrameAnalysis } from '../../../shared/imaging/types';
import { compareSignatures, type PageSignature } from './pageSignature';

const STEADY_DURATION_MS = 1000;
// The detector misses single frames. Holding the outline over them keeps it from flickering.
const PAGE_LOST_TIMEOUT_MS = 500;
// As a fraction of the frame: a little more than the tremor of a hand-held phone.
const MAX_STEADY_DRIFT = 0.025;
// Below this share of a 12-megapixel photo, an A4 sheet has less than 125 dpi.
const MIN_PAGE_AREA = 0.12;
// Mean luma at which automatic exposure has run out of range.
const MIN_BRIGHTNESS = 45;
// Reframing the same page stays below this; a hand that turns the page exceeds it.
const NEW_PAGE_SIGNATURE_DIFFERENCE = 0.06;

export type CaptureHint = 'findPage' | 'tooDark' | 'moveCloser' | 'holdStill' | 'nextPage';

export interface TrackedFrame extends FrameAnalysis {
  /** Null if `corners` is null. */
  signature: PageSignature | null;
  time: number;
}

export interface CaptureTracker {
  /** The last frame with a page, until that page counts as lost. */
  pageFrame: TrackedFrame | null;
  /** The frame since which the page has been steady and sharp. */
  steadyFrame: TrackedFrame | null;
  /** The page that was captured last, for as long as it stays in view. */
  capturedSignature: PageSignature | null;
  hint: CaptureHint;
  /** 0..1. Auto capture fires at 1. */
  countdownProgress: number;
}

export const INITIAL_TRACKER: CaptureTracker = {
  pageFrame: null,
  steadyFrame: null,
  capturedSignature: null,
  hint: 'findPage',
  countdownProgress: 0,
};

function computeArea(corners: Corners): number {
  return (
    sum(corners.map((corner, index) => computeCrossProduct(corner, corners[(index + 1) % 4]))) / 2
  );
}

function measureDrift(first: Corners, second: Corners): number {
  return Math.max(...first.map((corner, index) => computeDistance(corner, second[index])));
}

function isCapturedPage({ capturedSignature }: CaptureTracker, signature: PageSignature): boolean {
  return (
    capturedSignature !== null &&
    compareSignatures(capturedSignature, signature) < NEW_PAGE_SIGNATURE_DIFFERENCE
  );
}

/** Returns the state after `frame`. */
export function trackFrame(tracker: CaptureTracker, frame: TrackedFrame): CaptureTracker {
  const { corners, signature, time } = frame;
  const isDark = frame.brightness < MIN_BRIGHTNESS;
  if (corners === null || signature === null) {
    if (tracker.pageFrame && time - tracker.pageFrame.time < PAGE_LOST_TIMEOUT_MS) return tracker;
    return { ...INITIAL_TRACKER, hint: isDark ? 'tooDark' : 'findPage' };
  }

  if (isCapturedPage(tracker, signature)) return { ...tracker, pageFrame: frame };
  const idleTracker = { ...INITIAL_TRACKER, pageFrame: frame };
  if (isDark) return { ...idleTracker, hint: 'tooDark' };
  if (computeArea(corners) < MIN_PAGE_AREA) return { ...idleTracker, hint: 'moveCloser' };
  if (!frame.isSharp) return { ...idleTracker, hint: 'holdStill' };

  const previous = tracker.steadyFrame;
  const steadyFrame =
    previous?.corners && measureDrift(previous.corners, corners) <= MAX_STEADY_DRIFT
      ? previous
      : frame;
  const countdownProgress = Math.min(1, (time - steadyFrame.time) / STEADY_DURATION_MS);
  return { ...idleTracker, hint: 'holdStill', steadyFrame, countdownProgress };
}

/** Returns the state after a photo: no countdown starts until another page is in view. */
export function trackCapture({ pageFrame }: CaptureTracker): CaptureTracker {
  if (pageFrame === null) return INITIAL_TRACKER;
  return {
    ...INITIAL_TRACKER,
    pageFrame,
    capturedSignature: pageFrame.signature,
    hint: 'nextPage',
  };
}
