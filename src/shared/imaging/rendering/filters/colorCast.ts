'worklet';

import type { Color } from './planes';

/** Range of `warmth` of white paper, from blue shade to an uncorrected tungsten lamp. */
const MIN_LIGHT_WARMTH = -0.28;
const MAX_LIGHT_WARMTH = 0.9;
/** Light sources vary little between green and magenta, while dyed paper does. */
const MAX_LIGHT_TINT = 0.12;
/** A shadow is lit by a second source, such as a window or a wall, of another temperature. */
const MAX_SHADOW_WARMTH_SHIFT = 0.4;
const MAX_SHADOW_TINT_SHIFT = 0.1;
/** An area darker than this fraction of the lit paper is ink or background. */
const MIN_SHADOW_BRIGHTNESS = 0.28;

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

/** Returns true if white paper has `color` under some common light. */
export function isWhitePaperColor(color: Color): boolean {
  const { warmth, tint } = computeColorCast(color);
  return (
    warmth >= MIN_LIGHT_WARMTH && warmth <= MAX_LIGHT_WARMTH && Math.abs(tint) <= MAX_LIGHT_TINT
  );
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
