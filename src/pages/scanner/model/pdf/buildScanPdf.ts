import type { PDFDocument } from '@cantoo/pdf-lib';
import type { JpegImage } from '../../../../shared/imaging/types';
import { throwIfCancelled, type TaskContext } from '../../../../shared/lib/task';
import type { ImageProcessor } from '../../../../shared/services/imageProcessor';
import { addPdfOverhead } from './estimatePdfBytes';
import { IMAGES_PER_SHEET, layOutSheet } from './layOutSheet';
import { MAX_PAGE_COUNT, MAX_PDF_BYTES, type PdfOptions, type PdfSourcePage } from './pdfOptions';
import { renderPdfImage } from './renderPdfImage';

export { DamagedPageError } from './renderPdfImage';

/** Page `pageNumber` (1-based) is the first beyond `MAX_PAGE_COUNT` or `MAX_PDF_BYTES`. */
export class PdfTooLargeError extends Error {
  readonly pageNumber: number;

  constructor(pageNumber: number) {
    super(`page ${pageNumber} exceeds ${MAX_PAGE_COUNT} pages or ${MAX_PDF_BYTES} bytes`);
    this.pageNumber = pageNumber;
  }
}

interface ScanPdf {
  bytes: Uint8Array;
  /** Sheets in the PDF. In the 'idCard' layout, one sheet holds two source pages. */
  pageCount: number;
}

/** Reads and renders one photo at a time, and keeps only the compressed output. */
async function renderImages(
  imageProcessor: ImageProcessor,
  pages: PdfSourcePage[],
  options: PdfOptions,
  task: TaskContext,
): Promise<JpegImage[]> {
  const images: JpegImage[] = [];
  let imageByteCount = 0;
  task.reportProgress(0, pages.length);
  for (const page of pages) {
    throwIfCancelled(task.signal);
    const pageNumber = images.length + 1;
    const image = await renderPdfImage(imageProcessor, page, pageNumber, options);
    imageByteCount += image.bytes.length;
    if (addPdfOverhead(imageByteCount, pageNumber) > MAX_PDF_BYTES) {
      throw new PdfTooLargeError(pageNumber);
    }
    images.push(image);
    task.reportProgress(pageNumber, pages.length);
  }
  return images;
}

async function addSheet(pdf: PDFDocument, images: JpegImage[], options: PdfOptions): Promise<void> {
  const { sheetSize, frames } = layOutSheet(images, options);
  const sheet = pdf.addPage([sheetSize.width, sheetSize.height]);
  for (const [imageIndex, image] of images.entries()) {
    sheet.drawImage(await pdf.embedJpg(image.bytes), frames[imageIndex]);
  }
}

/** Rejects with `DamagedPageError`, `PdfTooLargeError` or `CancellationError`. */
export async function buildScanPdf(
  imageProcessor: ImageProcessor,
  pages: PdfSourcePage[],
  options: PdfOptions,
  task: TaskContext,
): Promise<ScanPdf> {
  if (pages.length === 0) throw new RangeError('pages is empty');
  if (pages.length > MAX_PAGE_COUNT) throw new PdfTooLargeError(MAX_PAGE_COUNT + 1);
  const images = await renderImages(imageProcessor, pages, options, task);

  const pdfLib = await import('@cantoo/pdf-lib');
  const pdf = await pdfLib.PDFDocument.create({ updateMetadata: false });
  const imagesPerSheet = IMAGES_PER_SHEET[options.layout];
  for (let imageIndex = 0; imageIndex < images.length; imageIndex += imagesPerSheet) {
    await addSheet(pdf, images.slice(imageIndex, imageIndex + imagesPerSheet), options);
  }
  const bytes = await pdf.save({ useObjectStreams: false });
  throwIfCancelled(task.signal);
  return { bytes, pageCount: pdf.getPageCount() };
}
