import type { PageFilter } from '../../types';

export type CleanupFilter = Exclude<PageFilter, 'original'>;

// A CPU surface interprets SkSL, so every operation counts: whatever varies slowly is computed
// beforehand and stored in `whiteMap`.
const PREAMBLE = `
uniform shader page;
uniform shader blurredPage;
// The colour that becomes white, premultiplied by an alpha of 1 on text and 0.5 on pictures.
uniform shader whiteMap;
uniform float blackPoint;
uniform float detailGain;

const float3 LUMA_WEIGHTS = float3(0.299, 0.587, 0.114);
// Pictures get only enough contrast to remove lens flare.
const float FLARE = 0.08;
`;

const SAMPLING_STATEMENTS = `
  float4 white = whiteMap.eval(position);
  float textWeight = white.a * 2.0 - 1.0;
  float3 sharpened = mix(blurredPage.eval(position), page.eval(position), detailGain).rgb;
  float3 color = sharpened * white.a / white.rgb;
  float luma = dot(color, LUMA_WEIGHTS);
  float level = saturate((luma - blackPoint) / (1.0 - blackPoint));
`;

/** Darkens the middle tones like a gamma of 1.6, which keeps pencil and thin strokes legible. */
const TEXT_CURVE = 'level * (0.35 + 0.65 * level)';

const COLOR_STATEMENTS = `
  // Ink of this chroma keeps its hue. Much weaker chroma is sensor noise and fringing.
  const float INK_CHROMA = 0.14;
  // Ink of this chroma also keeps its tone. Duller ink, such as faded print, darkens like text.
  const float VIVID_CHROMA = 0.3;

  float3 chroma = color - luma;
  float chromaSquared = dot(chroma, chroma);
  float hueWeight = saturate(chromaSquared / (INK_CHROMA * INK_CHROMA));
  float toneWeight = saturate(1.0 - chromaSquared / (VIVID_CHROMA * VIVID_CHROMA));
  float3 text = ${TEXT_CURVE} + chroma * hueWeight;
  return half4(mix(color * (1.0 + FLARE) - FLARE, text, textWeight * toneWeight), 1);
`;

const GRAYSCALE_STATEMENTS = `
  return half4(half3(mix(luma * (1.0 + FLARE) - FLARE, ${TEXT_CURVE}, textWeight)), 1);
`;

const BLACK_AND_WHITE_STATEMENTS = `
  // High on text, so that faint strokes turn black, and lower on pictures, to keep their shapes.
  const float TEXT_THRESHOLD = 0.7;
  const float PICTURE_THRESHOLD = 0.5;
  // A short ramp keeps outlines antialiased, which also compresses better than a step.
  const float RAMP_WIDTH = 0.25;

  float threshold = mix(PICTURE_THRESHOLD, TEXT_THRESHOLD, textWeight);
  return half4(half3(saturate(0.5 + (level - threshold) / RAMP_WIDTH)), 1);
`;

function buildShaderSource(statements: string): string {
  return `${PREAMBLE} half4 main(float2 position) { ${SAMPLING_STATEMENTS} ${statements} }`;
}

export const FILTER_SHADER_SOURCES: Record<CleanupFilter, string> = {
  color: buildShaderSource(COLOR_STATEMENTS),
  grayscale: buildShaderSource(GRAYSCALE_STATEMENTS),
  blackAndWhite: buildShaderSource(BLACK_AND_WHITE_STATEMENTS),
};
