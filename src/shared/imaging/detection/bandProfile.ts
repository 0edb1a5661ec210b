'worklet';

import type { SampledLine } from './lineSampling';
import { NEUTRAL_CHROMA, type Planes } from './planes';

/** The appearance of the surface on one side of a line. */
export interface Band<Value = number> {
  luma: Value;
  /** Chroma relative to neutral grey. */
  blue: Value;
  red: Value;
  /** Ink (0..1) where a page has its blank margin. */
  marginInk: Value;
  /** Ink (0..1) where a page has its text. */
  bodyInk: Value;
  /** Luma difference (0..1) between the margin and the body. It is high beside a cable or a rim. */
  variation: Value;
}

/** Prefix sums over every `BAND_SAMPLE_STEP`th sample of a line. */
export type BandProfile = Band<Float32Array>;

/** A surface changes more slowly than an edge, so it needs fewer samples. */
const BAND_SAMPLE_STEP = 2;
/** Clear of the blurred edge, and inside the margin of a small page. */
const MARGIN_OFFSET_PX = 3;
/** Past the margin of a small page, and of a page that fills the image. */
const NEAR_BODY_OFFSET_PX = 9;
const FAR_BODY_OFFSET_PX = 20;
/** The difference in levels that maps to 0.5. Reduced text is about this much darker than paper. */
const HALF_RESPONSE_LEVELS = 12;

/** `stride` and `clearances` select the side of `line`. */
export function buildBandProfile(
  line: SampledLine,
  planes: Planes,
  stride: number,
  clearances: Int32Array,
): BandProfile {
  const { luma, background, chroma } = planes;
  const count = Math.ceil(line.pixelIndices.length / BAND_SAMPLE_STEP);
  const createSums = (): Float32Array => new Float32Array(count + 1);
  const profile = {
    luma: createSums(),
    blue: createSums(),
    red: createSums(),
    marginInk: createSums(),
    bodyInk: createSums(),
    variation: createSums(),
  };
  for (let index = 0; index < count; index++) {
    const center = line.pixelIndices[index * BAND_SAMPLE_STEP];
    const clearance = clearances[index * BAND_SAMPLE_STEP];
    const margin = center + stride * (clearance < MARGIN_OFFSET_PX ? clearance : MARGIN_OFFSET_PX);
    const near =
      center + stride * (clearance < NEAR_BODY_OFFSET_PX ? clearance : NEAR_BODY_OFFSET_PX);
    const far = center + stride * (clearance < FAR_BODY_OFFSET_PX ? clearance : FAR_BODY_OFFSET_PX);
    const marginLuma = background[margin];
    const nearLuma = background[near];
    const marginInk = marginLuma - luma[margin];
    const bodyInk = nearLuma - luma[near] + background[far] - luma[far];
    const variation = marginLuma > nearLuma ? marginLuma - nearLuma : nearLuma - marginLuma;
    const next = index + 1;
    profile.luma[next] = profile.luma[index] + marginLuma;
    profile.marginInk[next] =
      profile.marginInk[index] + marginInk / (marginInk + HALF_RESPONSE_LEVELS);
    profile.bodyInk[next] = profile.bodyInk[index] + bodyInk / (bodyInk + HALF_RESPONSE_LEVELS);
    profile.variation[next] =
      profile.variation[index] + variation / (variation + HALF_RESPONSE_LEVELS);
    if (chroma) {
      profile.blue[next] = profile.blue[index] + chroma.blue[margin] - NEUTRAL_CHROMA;
      profile.red[next] = profile.red[index] + chroma.red[margin] - NEUTRAL_CHROMA;
    }
  }
  return profile;
}

/** Returns the means over the line's samples from `startIndex` up to, but excluding, `endIndex`. */
export function averageBand(profile: BandProfile, startIndex: number, endIndex: number): Band {
  const start = Math.floor(startIndex / BAND_SAMPLE_STEP);
  const end = Math.ceil(endIndex / BAND_SAMPLE_STEP);
  const count = end - start;
  const { luma, blue, red, marginInk, bodyInk, variation } = profile;
  return {
    luma: (luma[end] - luma[start]) / count,
    blue: (blue[end] - blue[start]) / count,
    red: (red[end] - red[start]) / count,
    marginInk: (marginInk[end] - marginInk[start]) / count,
    bodyInk: (bodyInk[end] - bodyInk[start]) / count,
    variation: (variation[end] - variation[start]) / count,
  };
}
