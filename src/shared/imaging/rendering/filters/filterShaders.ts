import type { PageFilter } from '../../types';

export type CleanupFilter = Exclude<PageFilter, 'original'>;

/** Alpha of the paper map over pictures. It is not 0, since Skia premultiplies the colour by it. */
export const PICTURE_ALPHA = 128;

const COMMON_SOURCE = `
uniform shader page;
uniform shader paperMap;
uniform float blackPoint;
uniform float whitePoint;
uniform float isWhitePaper;
uniform float3 paperTint;

const float3 LUMA_WEIGHTS = float3(0.299, 0.587, 0.114);
// Restores the edge contrast that the lens and the bilinear warp remove.
const float SHARPEN_GAIN = 1.9;
// Detail in bare paper is noise.
const float DENOISE_GAIN = 0.2;
// Sharpening reaches its full gain this far below the white point.
const float SHARPEN_RAMP = 0.12;
// Pictures get only enough contrast to remove lens flare and paper grain.
const float PICTURE_BLACK_POINT = 0.06;
const float PICTURE_WHITE_POINT = 0.96;

// Returns the sharpened page divided by the paper in rgb. Alpha is 1 on paper and 0 on pictures.
float4 sampleReflectance(float2 position) {
  float4 paper = paperMap.eval(position);
  float3 gain = paper.a / paper.rgb;
  float3 center = gain * page.eval(position).rgb;
  float3 surround = gain * 0.25 * (
    page.eval(position + float2(1, 0)).rgb + page.eval(position - float2(1, 0)).rgb +
    page.eval(position + float2(0, 1)).rgb + page.eval(position - float2(0, 1)).rgb);
  float localLuma = dot(mix(surround, center, 0.3), LUMA_WEIGHTS);
  float inkWeight = saturate((whitePoint - localLuma) / SHARPEN_RAMP);
  float3 reflectance = mix(surround, center, mix(DENOISE_GAIN, SHARPEN_GAIN, inkWeight));
  return float4(reflectance, (paper.a * 255.0 - ${PICTURE_ALPHA}.0) / ${255 - PICTURE_ALPHA}.0);
}

float applyLevels(float luma) {
  return saturate((luma - blackPoint) / (whitePoint - blackPoint));
}

// Darkens the middle tones like a gamma of 1.4, which keeps pencil and thin strokes legible.
float applyTextCurve(float luma) {
  float level = applyLevels(luma);
  return 0.5 * level * (1.0 + level);
}

float3 applyPictureCurve(float3 color) {
  return (color - PICTURE_BLACK_POINT) / (PICTURE_WHITE_POINT - PICTURE_BLACK_POINT);
}

// Pale coloured paper becomes white, while a dark card stays darker than its lettering.
float computeGray(float3 reflectance) {
  return dot(reflectance, LUMA_WEIGHTS) * max(paperTint.r, max(paperTint.g, paperTint.b));
}
`;

const COLOR_SOURCE = `
// Chroma below the first value is sensor noise or fringing; above the second it is coloured ink.
const float NOISE_CHROMA = 0.04;
const float INK_CHROMA = 0.13;
// Keeps coloured ink in proportion to the contrast that the text curve adds.
const float INK_SATURATION = 1.35;

half4 main(float2 position) {
  float4 reflectance = sampleReflectance(position);
  float luma = dot(reflectance.rgb, LUMA_WEIGHTS);
  float3 chroma = reflectance.rgb - luma;
  float saturation = INK_SATURATION * smoothstep(NOISE_CHROMA, INK_CHROMA, length(chroma));
  float3 text = applyTextCurve(luma) + saturation * chroma;
  float3 picture = applyPictureCurve(reflectance.rgb * paperTint);
  return half4(saturate(mix(picture, text, reflectance.a * isWhitePaper)), 1);
}
`;

const GRAYSCALE_SOURCE = `
half4 main(float2 position) {
  float4 reflectance = sampleReflectance(position);
  float gray = computeGray(reflectance.rgb);
  float3 picture = applyPictureCurve(float3(gray));
  return half4(saturate(mix(picture, float3(applyTextCurve(gray)), reflectance.a)), 1);
}
`;

const BLACK_AND_WHITE_SOURCE = `
// High on paper, so that faint strokes turn black, and central in pictures, to keep their shapes.
const float TEXT_THRESHOLD = 0.7;
const float PICTURE_THRESHOLD = 0.5;
// A short ramp keeps outlines antialiased, which also compresses better than a step.
const float RAMP_RADIUS = 0.16;

half4 main(float2 position) {
  float4 reflectance = sampleReflectance(position);
  float threshold = mix(PICTURE_THRESHOLD, TEXT_THRESHOLD, reflectance.a);
  float level = applyLevels(computeGray(reflectance.rgb));
  return half4(half3(smoothstep(threshold - RAMP_RADIUS, threshold + RAMP_RADIUS, level)), 1);
}
`;

/** SkSL source of each filter. All take the same children and uniforms. */
export const FILTER_SHADER_SOURCES: Record<CleanupFilter, string> = {
  color: COMMON_SOURCE + COLOR_SOURCE,
  grayscale: COMMON_SOURCE + GRAYSCALE_SOURCE,
  blackAndWhite: COMMON_SOURCE + BLACK_AND_WHITE_SOURCE,
};
