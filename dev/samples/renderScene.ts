import sharp from 'sharp';
import {
  computeHomography,
  invertHomography,
  projectPoint,
} from '../../src/shared/imaging/rendering/warp/homography';
import type { Corners, RgbaImage, Size } from '../../src/shared/imaging/types';
import { projectSheet, WHOLE_PHOTO, type CameraPose } from './camera';
import { buildSheetSvg, type Sheet } from './sheetMarkup';

/** The sheet is rasterised finer than the photo, so that its near side stays sharp. */
const SHEET_OVERSAMPLING = 1.3;
const JPEG_QUALITY = 78;
const WOOD_COLOR = [128, 92, 62];

export interface Scene {
  /** Null for an empty table. */
  sheet: Sheet | null;
  photoSize: Size;
  pose: CameraPose;
  /** The colour of fully lit white paper. */
  lightColor: number[];
  /** Returns the fraction of the light that reaches a point, given in fractions of the photo. */
  getIllumination(x: number, y: number): number;
  /** Peak sensor noise in 8-bit levels. */
  noiseLevel: number;
}

export interface ScenePhoto {
  bytes: Uint8Array;
  corners: Corners;
}

function drawTable({ width, height }: Size): Uint8ClampedArray {
  const { sin } = Math;
  const pixels = new Uint8ClampedArray(width * height * 3);
  for (let index = 0; index < width * height; index++) {
    const x = (index % width) / width;
    const y = index / width / height;
    const phase = x + 0.06 * y + 0.008 * sin(5 * y + 9 * x);
    const grain =
      0.05 * sin(47 * phase) +
      0.035 * sin(211 * phase + 3 * sin(31 * phase)) +
      0.02 * sin(853 * phase);
    for (let channel = 0; channel < 3; channel++) {
      pixels[index * 3 + channel] = WOOD_COLOR[channel] * (1 + grain);
    }
  }
  return pixels;
}

/** The transparent border antialiases the edge of the sheet. */
async function rasterizeSheet(sheet: Sheet, { photoSize, pose }: Scene): Promise<RgbaImage> {
  const fitScale = Math.min(photoSize.width / sheet.width, photoSize.height / sheet.height);
  const svg = buildSheetSvg(sheet, fitScale * pose.coverage * SHEET_OVERSAMPLING);
  const { data, info } = await sharp(Buffer.from(svg))
    .extend({ top: 1, right: 1, bottom: 1, left: 1, background: '#fff0' })
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { width: info.width, height: info.height, pixels: data };
}

function sampleBilinear(
  { pixels, width }: RgbaImage,
  x: number,
  y: number,
  channel: number,
): number {
  const weightX = x % 1;
  const weightY = y % 1;
  const upper = ((y - weightY) * width + (x - weightX)) * 4 + channel;
  const lower = upper + width * 4;
  return (
    (pixels[upper] * (1 - weightX) + pixels[upper + 4] * weightX) * (1 - weightY) +
    (pixels[lower] * (1 - weightX) + pixels[lower + 4] * weightX) * weightY
  );
}

function drawSheet(
  pixels: Uint8ClampedArray,
  size: Size,
  sheet: RgbaImage,
  corners: Corners,
): void {
  const photoToSheet = invertHomography(computeHomography(corners));
  for (let row = 0; row < size.height; row++) {
    for (let column = 0; column < size.width; column++) {
      const point = projectPoint(
        photoToSheet,
        (column + 0.5) / size.width,
        (row + 0.5) / size.height,
      );
      const x = point.x * (sheet.width - 2) + 0.5;
      const y = point.y * (sheet.height - 2) + 0.5;
      if (x < 0 || y < 0 || x >= sheet.width - 1 || y >= sheet.height - 1) continue;
      const alpha = sampleBilinear(sheet, x, y, 3) / 255;
      for (let channel = 0; channel < 3; channel++) {
        const offset = (row * size.width + column) * 3 + channel;
        pixels[offset] += alpha * (sampleBilinear(sheet, x, y, channel) - pixels[offset]);
      }
    }
  }
}

function applyLightAndNoise(pixels: Uint8ClampedArray, scene: Scene): void {
  const { width, height } = scene.photoSize;
  // A Lehmer generator with a fixed seed makes the photos reproducible.
  let randomState = 1;
  const getRandom = (): number => (randomState = (randomState * 48271) % 0x7fffffff) / 0x7fffffff;
  for (let index = 0; index < width * height; index++) {
    const illumination = scene.getIllumination((index % width) / width, index / width / height);
    const noise = (getRandom() - getRandom()) * scene.noiseLevel;
    for (let channel = 0; channel < 3; channel++) {
      const gain = (illumination * scene.lightColor[channel]) / 255;
      pixels[index * 3 + channel] = pixels[index * 3 + channel] * gain + noise;
    }
  }
}

/** Simulates a JPEG photo of a sheet on a wooden table. */
export async function renderScene(scene: Scene): Promise<ScenePhoto> {
  const { sheet, photoSize } = scene;
  const pixels = drawTable(photoSize);
  const corners = sheet === null ? WHOLE_PHOTO : projectSheet(sheet, photoSize, scene.pose);
  if (sheet !== null) drawSheet(pixels, photoSize, await rasterizeSheet(sheet, scene), corners);
  applyLightAndNoise(pixels, scene);
  const bytes = await sharp(Buffer.from(pixels.buffer), { raw: { ...photoSize, channels: 3 } })
    .jpeg({ quality: JPEG_QUALITY })
    .toBuffer();
  return { bytes, corners };
}
