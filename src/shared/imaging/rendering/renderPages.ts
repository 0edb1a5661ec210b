'worklet';

import type { SkImage } from '@shopify/react-native-skia';
import type { Corners, JpegImage, PageRenderRequest, Size } from '../types';
import { decodeImage, type DecodeFailure } from './codec/decodeImage';
import { encodeJpeg } from './codec/encodeJpeg';
import { applyFilter } from './filters/applyFilter';
import {
  estimateLighting,
  getLightingSampleSize,
  isTextPage,
  type Lighting,
} from './filters/estimateLighting';
import { readReducedPixels, reduceImage } from './rasterImages';
import { limitPixelCount, scaleSize } from './sizes';
import { runInSkiaScope, type SkiaApi, type SkiaScope } from './skiaScope';
import { computePageSize, insetCorners, rotateCorners } from './warp/pageGeometry';
import { warpPage } from './warp/warpPage';

/** Tone curves need resolved lines of text, so a thumbnail is filtered at this size, then reduced. */
const MIN_FILTER_PIXEL_COUNT = 200_000;
/** The warp aliases when it reduces by more, so the photo is reduced first. */
const MAX_WARP_REDUCTION = 1.7;
/** A reduced photo keeps this much more resolution than the page, so that the warp does not blur. */
const WARP_OVERSAMPLING = 1.25;

/** The requests that share corners and rotation, and so one warp and one lighting estimate. */
interface Crop {
  corners: Corners;
  requests: PageRenderRequest[];
}

function groupByCrop(requests: PageRenderRequest[]): Crop[] {
  const crops = new Map<string, Crop>();
  for (const request of requests) {
    const corners = insetCorners(rotateCorners(request.corners, request.rotation));
    const key = JSON.stringify(corners);
    crops.set(key, { corners, requests: [...(crops.get(key)?.requests ?? []), request] });
  }
  return Array.from(crops.values());
}

function getFilterSize(pageSize: Size, requests: PageRenderRequest[]): Size {
  const pixelCounts = requests.map(request => request.maxPixelCount);
  return limitPixelCount(pageSize, Math.max(MIN_FILTER_PIXEL_COUNT, ...pixelCounts));
}

/** Returns the scale, at most 1, at which the photo is warped for `crop`. */
function getPhotoScale(crop: Crop, photoSize: Size): number {
  const pageSize = computePageSize(crop.corners, photoSize);
  const reduction = pageSize.width / getFilterSize(pageSize, crop.requests).width;
  return reduction > MAX_WARP_REDUCTION ? WARP_OVERSAMPLING / reduction : 1;
}

function renderCrop(scope: SkiaScope, photo: SkImage, photoSize: Size, crop: Crop): JpegImage[] {
  const pageSize = computePageSize(crop.corners, photoSize);
  const source = reduceImage(scope, photo, scaleSize(photoSize, getPhotoScale(crop, photoSize)));
  const warpedPage = warpPage(scope, source, crop.corners, getFilterSize(pageSize, crop.requests));

  let lighting: Lighting | null = null;
  return crop.requests.map(request => {
    let page = reduceImage(scope, warpedPage, getFilterSize(pageSize, [request]));
    if (request.filter !== 'original') {
      const sampleSize = getLightingSampleSize(pageSize);
      lighting ??= estimateLighting(readReducedPixels(scope, warpedPage, sampleSize));
      page = applyFilter(scope, page, lighting, request.filter);
    }
    const outputSize = limitPixelCount(pageSize, request.maxPixelCount);
    const isText = request.filter !== 'original' && lighting !== null && isTextPage(lighting);
    return encodeJpeg(reduceImage(scope, page, outputSize), request, isText ? 'text' : 'picture');
  });
}

/** Decodes `photoBytes` once, and returns one JPEG for each of `requests`, in order. */
export function renderPages(
  skia: SkiaApi,
  photoBytes: Uint8Array,
  requests: PageRenderRequest[],
): JpegImage[] | DecodeFailure {
  const crops = groupByCrop(requests);
  return runInSkiaScope(skia, scope => {
    const photo = decodeImage(scope, photoBytes, size =>
      scaleSize(size, Math.max(0, ...crops.map(crop => getPhotoScale(crop, size)))),
    );
    if ('failureReason' in photo) return photo;

    const groupedRequests = crops.flatMap(crop => crop.requests);
    const groupedImages = crops.flatMap(crop =>
      runInSkiaScope(skia, cropScope =>
        renderCrop(cropScope, photo.image, photo.originalSize, crop),
      ),
    );
    return requests.map(request => groupedImages[groupedRequests.indexOf(request)]);
  });
}
