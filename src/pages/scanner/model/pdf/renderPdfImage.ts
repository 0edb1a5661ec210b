import type { JpegImage } from '../../../../shared/imaging/types';
import { ImageDecodeError, type ImageProcessor } from '../../../../shared/services/imageProcessor';
import { getJpegOptions, type PdfOptions, type PdfSourcePage } from './pdfOptions';

/** The photo of page `pageNumber` (1-based) cannot be decoded. */
export class DamagedPageError extends Error {
  readonly pageNumber: number;

  constructor(pageNumber: number, reason: string) {
    super(`photo of page ${pageNumber} cannot be decoded: ${reason}`);
    this.pageNumber = pageNumber;
  }
}

/** Renders `page` as the JPEG that the PDF embeds. */
export async function renderPdfImage(
  imageProcessor: ImageProcessor,
  page: PdfSourcePage,
  pageNumber: number,
  options: PdfOptions,
): Promise<JpegImage> {
  const { corners, rotation, filter } = page;
  const request = { corners, rotation, filter, ...getJpegOptions(options) };
  try {
    const [image] = await imageProcessor.renderPages(await page.readPhoto(), [request]);
    return image;
  } catch (error) {
    if (error instanceof ImageDecodeError) throw new DamagedPageError(pageNumber, error.message);
    throw error;
  }
}
