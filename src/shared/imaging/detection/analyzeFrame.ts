'worklet';

import type { FrameAnalysis, LumaImage } from '../types';
import { detectPageCorners, type DetectionModel } from './detectPageCorners';
import { normalizeCorners, WHOLE_PHOTO_CORNERS } from '../geometry';
import { createLumaPlanes, sampleGrid } from './planes';
import { reduceFrame } from './reduceFrame';
import { isRegionSharp } from './sharpness';
import { computeMean } from './statistics';
import { LUMA_WEIGHTS } from './weights';

/** A false outline can trigger auto capture, so `minPrintedScore` is higher than for a photo. */
export const FRAME_MODEL: DetectionModel = {
  lineCount: 22,
  weights: LUMA_WEIGHTS,
  minPrintedScore: -2.5,
};

/** 576 samples estimate the mean luma to within a few levels. */
const BRIGHTNESS_GRID_SIZE = 24;

/** Finds the page in a camera frame of about 480 × 640 px, and measures brightness and sharpness. */
export function analyzeFrame(frame: LumaImage): FrameAnalysis {
  const planes = createLumaPlanes(reduceFrame(frame));
  const detectedCorners = detectPageCorners(planes, FRAME_MODEL);
  const corners = detectedCorners && normalizeCorners(detectedCorners, frame);
  return {
    corners,
    brightness: computeMean(sampleGrid(planes.luma, planes, BRIGHTNESS_GRID_SIZE)),
    isSharp: isRegionSharp(frame, corners ?? WHOLE_PHOTO_CORNERS),
  };
}
