'worklet';

import type { Color, ColorGrid } from './planes';

/** Range of `warmth` of white paper, from blue shade to an uncorrected tungsten lamp. */
const MIN_LIGHT_WARMTH = -0.28;
const MAX_LIGHT_WARMTH = 0.9;
/** Light sources vary little between green and magenta, while dyed paper does. */
const MAX_LIGHT_TINT = 0.12;
/** Below `COOL_WARMTH`, a cast leans towards violet by this tint, while blue dye leans to cyan. */
const COOL_LIGHT_TINT = -0.06;
const COOL_WARMTH = -0.1;
/**
 * The optical brighteners in white paper turn ultraviolet into blue, and raise it by up to this
 * factor. They leave red and green equal, whereas blue dye absorbs red and lilac dye green.
 */
const MAX_BRIGHTENER_BLUE_GAIN = 1.65;
const MAX_BRIGHTENER_RED_GREEN_RATIO = 1.08;
/** A shadow is lit by a second source, such as a window or a wall, of another temperature. */
const MAX_SHADOW_WARMTH_SHIFT = 0.4;
const MAX_SHADOW_TINT_SHIFT = 0.1;
/** An area darker than this fraction of the lit paper is ink or background. */
const MIN_SHADOW_BRIGHTNESS = 0.28;

/** Across a page, mixed light varies the warmth and lens shading the tint. Print varies both. */
const MIN_PATTERN_WARMTH_SPREAD = 0.2;
const MIN_PATTERN_TINT_SPREAD = 0.07;
/** Pastel print hardly changes the brightest channel (in log units), unlike a coloured shadow. */
const MAX_PATTERN_BRIGHTNESS_SPREAD = 0.3;
/** A spread ignores this fraction of the values at each end. */
const OUTLIER_FRACTION = 0.05;
/** Leaves about 1,000 samples. It is prime, so that they do not line up in columns. */
const PATTERN_SAMPLE_STRIDE = 47;

/** Log ratios, which are 0 for grey and do not depend on brightness. */
interface ColorCast {
  /** Positive for orange, negative for blue. */
  warmth: number;
  /** Positive for green, negative for magenta. */
  tint: number;
}

function computeColorCast([red, green, blue]: Color): ColorCast {
  return { warmth: Math.log(red / blue), tint: Math.log(green / Math.sqrt(red * blue)) };
}

function isIlluminantColor(color: Color): boolean {
  const { warmth, tint } = computeColorCast(color);
  const tintError = Math.abs(tint - (warmth < COOL_WARMTH ? COOL_LIGHT_TINT : 0));
  return warmth >= MIN_LIGHT_WARMTH && warmth <= MAX_LIGHT_WARMTH && tintError <= MAX_LIGHT_TINT;
}

function isBrightenerColor([red, green, blue]: Color): boolean {
  const blueGain = blue / Math.sqrt(red * green);
  const redGreenRatio = Math.max(red / green, green / red);
  return (
    blueGain >= 1 &&
    blueGain <= MAX_BRIGHTENER_BLUE_GAIN &&
    redGreenRatio <= MAX_BRIGHTENER_RED_GREEN_RATIO
  );
}

/** Returns true if white paper has `color` under some common light. */
export function isWhitePaperColor(color: Color): boolean {
  return isIlluminantColor(color) || isBrightenerColor(color);
}

/** Returns true if paper of `paperColor` can have `color` in a shadow. */
export function isShadowColor(color: Color, paperColor: Color): boolean {
  const ratios = color.map((value, channel) => value / paperColor[channel]);
  const { warmth, tint } = computeColorCast(ratios);
  return (
    ratios[1] >= MIN_SHADOW_BRIGHTNESS &&
    Math.abs(warmth) <= MAX_SHADOW_WARMTH_SHIFT &&
    Math.abs(tint) <= MAX_SHADOW_TINT_SHIFT
  );
}

function computeSpread(values: number[]): number {
  const sortedValues = Float32Array.from(values).sort();
  const outlierCount = Math.floor(values.length * OUTLIER_FRACTION);
  return sortedValues[values.length - 1 - outlierCount] - sortedValues[outlierCount];
}

/** Returns true if the hue of the cells in `mask` varies more than lighting explains. */
export function hasColorPattern(grid: ColorGrid, mask: Uint8Array): boolean {
  const colors: Color[] = [];
  for (let index = 0; index < mask.length; index += PATTERN_SAMPLE_STRIDE) {
    if (mask[index] > 0) colors.push(grid.planes.map(plane => plane[index]));
  }
  const casts = colors.map(computeColorCast);
  const logBrightnesses = colors.map(color => Math.log(Math.max(...color)));
  return (
    computeSpread(logBrightnesses) <= MAX_PATTERN_BRIGHTNESS_SPREAD &&
    computeSpread(casts.map(cast => cast.warmth)) >= MIN_PATTERN_WARMTH_SPREAD &&
    computeSpread(casts.map(cast => cast.tint)) >= MIN_PATTERN_TINT_SPREAD
  );
}
