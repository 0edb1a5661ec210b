import { throwIfCancelled } from '../../../../shared/lib/task';
import type { ImageProcessor } from '../../../../shared/services/imageProcessor';
import type { PdfOptions, PdfSourcePage } from './pdfOptions';
import { renderPdfImage } from './renderPdfImage';

/** Each sample takes as long as saving a page. */
const MAX_SAMPLE_COUNT = 3;
/** Approximate sizes of the catalogue and trailer, and of a page's objects without the JPEG. */
const DOCUMENT_OVERHEAD_BYTES = 300;
const PAGE_OVERHEAD_BYTES = 650;

export function addPdfOverhead(imageByteCount: number, imageCount: number): number {
  return imageByteCount + DOCUMENT_OVERHEAD_BYTES + imageCount * PAGE_OVERHEAD_BYTES;
}

/** Extrapolates from evenly spaced pages. Rejects with `DamagedPageError` or `CancellationError`. */
export async function estimatePdfBytes(
  imageProcessor: ImageProcessor,
  pages: PdfSourcePage[],
  options: PdfOptions,
  signal: AbortSignal,
): Promise<number> {
  if (pages.length === 0) return 0;
  const sampleCount = Math.min(MAX_SAMPLE_COUNT, pages.length);
  let sampleByteCount = 0;
  for (let sampleIndex = 0; sampleIndex < sampleCount; sampleIndex++) {
    throwIfCancelled(signal);
    const pageIndex = Math.floor(((sampleIndex + 0.5) * pages.length) / sampleCount);
    const image = await renderPdfImage(imageProcessor, pages[pageIndex], pageIndex + 1, options);
    sampleByteCount += image.bytes.length;
  }
  return addPdfOverhead(Math.round((sampleByteCount * pages.length) / sampleCount), pages.length);
}
