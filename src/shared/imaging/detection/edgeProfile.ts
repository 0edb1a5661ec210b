'worklet';

import type { EdgeMap, EdgeMaps } from './edges';
import type { SampledLine } from './lineSampling';

/** Prefix sums over a line's samples, which give the mean of any range in constant time. */
export interface EdgeProfile {
  /** 1 where any plane has an edge along the line. */
  support: Float32Array;
  /** Luma plus chroma contrast of that edge, in levels. */
  contrast: Float32Array;
  /** Each of the two contrasts, compressed to 0..1. */
  lumaStrength: Float32Array;
  chromaStrength: Float32Array;
  /** 1 where the right of the line is brighter, -1 where the left is. */
  polarity: Float32Array;
}

/** cos 20°: an edge that crosses the line at a larger angle does not support it. */
const MIN_SUPPORT_ALIGNMENT = 0.94;
/** The contrast in levels that has strength 0.5. Beyond it, more contrast says little more. */
const HALF_STRENGTH_CONTRAST = 12;
/** Grain and noise have less contrast than this, and rarely follow a line for three samples. */
const MAX_FAINT_CONTRAST = 24;
const MIN_FAINT_RUN_SAMPLE_COUNT = 3;

/** Clears the faint samples that are not part of a run of equal polarity. */
function removeNoise(contrasts: Float32Array): Float32Array {
  const sampleCount = contrasts.length;
  let runStart = 0;
  for (let index = 1; index <= sampleCount; index++) {
    if (index < sampleCount && contrasts[index] * contrasts[runStart] > 0) continue;
    if (index - runStart >= MIN_FAINT_RUN_SAMPLE_COUNT) runStart = index;
    for (; runStart < index; runStart++) {
      const contrast = contrasts[runStart];
      if (contrast < MAX_FAINT_CONTRAST && contrast > -MAX_FAINT_CONTRAST) contrasts[runStart] = 0;
    }
  }
  return contrasts;
}

/** Returns, per sample, the contrast of an aligned edge within 1 px: positive if the right is higher. */
function sampleContrasts(line: SampledLine, { contrast, normalX, normalY }: EdgeMap): Float32Array {
  const { pixelIndices, rightStride } = line;
  const { x: directionX, y: directionY } = line.direction;
  const sampleCount = pixelIndices.length;
  const contrasts = new Float32Array(sampleCount);
  for (let sampleIndex = 0; sampleIndex < sampleCount; sampleIndex++) {
    let index = pixelIndices[sampleIndex];
    if (!contrast[index]) index += contrast[index + rightStride] ? rightStride : -rightStride;
    const edgeContrast = contrast[index];
    if (!edgeContrast) continue;
    const alignment = normalY[index] * directionX - normalX[index] * directionY;
    if (alignment > MIN_SUPPORT_ALIGNMENT) contrasts[sampleIndex] = edgeContrast;
    else if (alignment < -MIN_SUPPORT_ALIGNMENT) contrasts[sampleIndex] = -edgeContrast;
  }
  return removeNoise(contrasts);
}

/** Returns, per sample, the largest absolute contrast among `edgeMaps`. */
function sampleMaxContrasts(line: SampledLine, edgeMaps: EdgeMap[]): Float32Array {
  const sampleCount = line.pixelIndices.length;
  const maxContrasts = new Float32Array(sampleCount);
  for (const edgeMap of edgeMaps) {
    const contrasts = sampleContrasts(line, edgeMap);
    for (let index = 0; index < sampleCount; index++) {
      if (contrasts[index] === 0) continue;
      maxContrasts[index] = Math.max(maxContrasts[index], Math.abs(contrasts[index]));
    }
  }
  return maxContrasts;
}

export function buildEdgeProfile(line: SampledLine, edges: EdgeMaps): EdgeProfile {
  const lumaContrasts = sampleContrasts(line, edges.luma);
  const chromaContrasts = sampleMaxContrasts(line, edges.chroma);
  const sampleCount = lumaContrasts.length;
  const support = new Float32Array(sampleCount + 1);
  const contrast = new Float32Array(sampleCount + 1);
  const lumaStrength = new Float32Array(sampleCount + 1);
  const chromaStrength = new Float32Array(sampleCount + 1);
  const polarity = new Float32Array(sampleCount + 1);
  let supportSum = 0;
  let contrastSum = 0;
  let lumaSum = 0;
  let chromaSum = 0;
  let polaritySum = 0;
  for (let index = 0; index < sampleCount; index++) {
    const luma = lumaContrasts[index];
    const chroma = chromaContrasts[index];
    if (luma !== 0 || chroma !== 0) {
      const sign = Math.sign(luma);
      supportSum += 1;
      contrastSum += sign * luma + chroma;
      lumaSum += (sign * luma) / (sign * luma + HALF_STRENGTH_CONTRAST);
      chromaSum += chroma / (chroma + HALF_STRENGTH_CONTRAST);
      polaritySum += sign;
    }
    support[index + 1] = supportSum;
    contrast[index + 1] = contrastSum;
    lumaStrength[index + 1] = lumaSum;
    chromaStrength[index + 1] = chromaSum;
    polarity[index + 1] = polaritySum;
  }
  return { support, contrast, lumaStrength, chromaStrength, polarity };
}
