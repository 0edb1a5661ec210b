import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import pLimit from 'p-limit';
import type { PageFilter, Size } from '../../../shared/imaging/types';
import { buildDataUri, throwIfCancelled } from '../../../shared/lib';
import { useServices } from '../../../shared/services';
import { useDataStore } from '../../../shared/storage';
import { getPageEdits, type ScanPage } from './scan';

const PIXEL_COUNT_BY_SIZE = { full: 1_300_000, thumbnail: 200_000, swatch: 35_000 };
const JPEG_QUALITY = 80;
// Long enough to swipe back to a page, or undo a filter, without rendering it again.
const IMAGE_CACHE_MS = 30_000;

// Renders wait here, and not in the image processor, so that those no longer shown are dropped.
const enqueueRender = pLimit(1);

export type PageImageSize = keyof typeof PIXEL_COUNT_BY_SIZE;

interface PageImage extends Size {
  uri: string;
}

/** Renders `page` for the screen, once with each of `filters`. Nothing is written to disk. */
export function usePageImages(
  page: ScanPage,
  size: PageImageSize,
  filters: PageFilter[],
): UseQueryResult<PageImage[]> {
  const { imageProcessor } = useServices();
  const { id: storeId, media } = useDataStore();
  const requests = filters.map(filter => ({
    ...getPageEdits(page),
    filter,
    maxPixelCount: PIXEL_COUNT_BY_SIZE[size],
    jpegQuality: JPEG_QUALITY,
  }));

  async function renderImages(signal: AbortSignal): Promise<PageImage[]> {
    throwIfCancelled(signal);
    const images = await imageProcessor.renderPages(
      await media.readFile(page.previewPath),
      requests,
    );
    return images.map(({ bytes, width, height }) => ({
      uri: buildDataUri('image/jpeg', bytes),
      width,
      height,
    }));
  }

  return useQuery({
    queryKey: [storeId, 'pageImages', page.previewPath, requests],
    queryFn: ({ signal }) => enqueueRender(renderImages, signal),
    placeholderData: keepPreviousData,
    gcTime: IMAGE_CACHE_MS,
  });
}
