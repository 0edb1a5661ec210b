'worklet';

import type { Size } from '../types';
import type { Planes } from './planes';

/** The pixels of one plane where the gradient is a local maximum. */
export interface EdgeMap extends Size {
  pixelIndices: Int32Array;
  /** Height of the step in levels; 0 where there is no edge. */
  contrast: Float32Array;
  /** Unit gradient, which points to the higher values. */
  normalX: Float32Array;
  normalY: Float32Array;
}

export interface EdgeMaps {
  luma: EdgeMap;
  /** Empty for a luma frame. */
  chroma: EdgeMap[];
}

interface Gradients {
  gradientX: Int16Array;
  gradientY: Int16Array;
  squaredMagnitudes: Int32Array;
  /** The pixels that reach the contrast threshold. The arrays are 0 elsewhere. */
  pixelIndices: Int32Array;
}

/** The Sobel response to a step of one level. */
const SOBEL_GAIN = 4;
/** Just above sensor noise after reduction, since paper on a white table differs by 3 to 5 levels. */
const MIN_LUMA_CONTRAST = 2;
/** JPEG quantises chroma more coarsely than luma. */
const MIN_CHROMA_CONTRAST = 3;

/** A Sobel filter that reuses each column's sum and difference for three pixels. */
function computeGradients(
  plane: ArrayLike<number>,
  { width, height }: Size,
  minContrast: number,
): Gradients {
  const gradientX = new Int16Array(plane.length);
  const gradientY = new Int16Array(plane.length);
  const squaredMagnitudes = new Int32Array(plane.length);
  // On Hermes, `Array.push` costs several times as much as a typed array write.
  const pixelIndices = new Int32Array(plane.length);
  let pixelCount = 0;
  const minSquaredMagnitude = (minContrast * SOBEL_GAIN) ** 2;
  for (let y = 1; y < height - 1; y++) {
    let leftSum = 0;
    let centerSum = 0;
    let leftDifference = 0;
    let centerDifference = 0;
    for (let x = -1, index = y * width - 1; x < width - 1; x++, index++) {
      const above = plane[index + 1 - width];
      const below = plane[index + 1 + width];
      const rightSum = above + 2 * plane[index + 1] + below;
      const rightDifference = below - above;
      const horizontal = rightSum - leftSum;
      const vertical = leftDifference + 2 * centerDifference + rightDifference;
      const squaredMagnitude = horizontal * horizontal + vertical * vertical;
      if (squaredMagnitude >= minSquaredMagnitude && x > 0) {
        gradientX[index] = horizontal;
        gradientY[index] = vertical;
        squaredMagnitudes[index] = squaredMagnitude;
        pixelIndices[pixelCount++] = index;
      }
      leftSum = centerSum;
      centerSum = rightSum;
      leftDifference = centerDifference;
      centerDifference = rightDifference;
    }
  }
  return {
    gradientX,
    gradientY,
    squaredMagnitudes,
    pixelIndices: pixelIndices.subarray(0, pixelCount),
  };
}

function suppressNonMaxima(gradients: Gradients, { width, height }: Size): EdgeMap {
  const { gradientX, gradientY, squaredMagnitudes, pixelIndices } = gradients;
  const contrast = new Float32Array(width * height);
  const normalX = new Float32Array(width * height);
  const normalY = new Float32Array(width * height);
  const pixelCount = pixelIndices.length;
  const edgeIndices = new Int32Array(pixelCount);
  let edgeCount = 0;
  for (let listIndex = 0; listIndex < pixelCount; listIndex++) {
    const index = pixelIndices[listIndex];
    const squaredMagnitude = squaredMagnitudes[index];
    const horizontal = gradientX[index];
    const stride = 2 * horizontal * horizontal > squaredMagnitude ? 1 : width;
    if (squaredMagnitude <= squaredMagnitudes[index - stride]) continue;
    if (squaredMagnitude < squaredMagnitudes[index + stride]) continue;
    const magnitude = Math.sqrt(squaredMagnitude);
    contrast[index] = magnitude / SOBEL_GAIN;
    normalX[index] = horizontal / magnitude;
    normalY[index] = gradientY[index] / magnitude;
    edgeIndices[edgeCount++] = index;
  }
  return {
    width,
    height,
    pixelIndices: edgeIndices.subarray(0, edgeCount),
    contrast,
    normalX,
    normalY,
  };
}

export function findEdges(planes: Planes): EdgeMaps {
  const findPlaneEdges = (plane: ArrayLike<number>, minContrast: number): EdgeMap =>
    suppressNonMaxima(computeGradients(plane, planes, minContrast), planes);
  const chromaPlanes = planes.chroma ? [planes.chroma.blue, planes.chroma.red] : [];
  return {
    luma: findPlaneEdges(planes.background, MIN_LUMA_CONTRAST),
    chroma: chromaPlanes.map(plane => findPlaneEdges(plane, MIN_CHROMA_CONTRAST)),
  };
}
