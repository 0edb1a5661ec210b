import { PDFDocument } from '@cantoo/pdf-lib';
import { WHOLE_PHOTO } from '../../../../../dev/samples/camera';
import { createCanvasKitImageProcessor } from '../../../../../dev/standins/canvasKitImageProcessor';
import { drawQuadrants } from '../../../../../dev/testing/images';
import { CancellationError } from '../../../../shared/lib/task';
import { buildScanPdf, DamagedPageError, PdfTooLargeError } from './buildScanPdf';
import { estimatePdfBytes } from './estimatePdfBytes';
import { MAX_PAGE_COUNT, MAX_PDF_BYTES, type PdfOptions, type PdfSourcePage } from './pdfOptions';

const processor = createCanvasKitImageProcessor(wasmLoaders.loadCanvasKit);
const OPTIONS: PdfOptions = { pageSize: 'letter', quality: 'standard', layout: 'document' };
const PAGE: PdfSourcePage = {
  corners: WHOLE_PHOTO,
  rotation: 0,
  filter: 'original',
  readPhoto: () =>
    drawQuadrants({ width: 80, height: 120 })
      .withExif({ IFD0: { Make: 'ExampleCamera' } })
      .jpeg()
      .toBuffer(),
};

function createTask(signal = new AbortController().signal) {
  return { signal, reportProgress: jest.fn() };
}

function repeatPage(pageCount: number) {
  return Array.from({ length: pageCount }, () => PAGE);
}

it('writes the pages in order', async () => {
  const pages: PdfSourcePage[] = [PAGE, PAGE, { ...PAGE, rotation: 90 }];
  const { bytes } = await buildScanPdf(processor, pages, OPTIONS, createTask());
  const sheets = (await PDFDocument.load(bytes)).getPages();
  expect(sheets.map(sheet => sheet.getWidth())).toEqual([612, 612, 792]);
});

it('puts two sides of a card on each sheet', async () => {
  const options: PdfOptions = { ...OPTIONS, layout: 'idCard' };
  expect((await buildScanPdf(processor, repeatPage(3), options, createTask())).pageCount).toBe(2);
});

it('writes no metadata', async () => {
  expect(Buffer.from(await PAGE.readPhoto()).includes('ExampleCamera')).toBe(true);
  const { bytes } = await buildScanPdf(processor, [PAGE], OPTIONS, createTask());
  expect(Buffer.from(bytes).toString('latin1')).not.toMatch(
    /ExampleCamera|Exif|Producer|CreationDate/,
  );
});

it('reports progress after each page', async () => {
  const task = createTask();
  await buildScanPdf(processor, repeatPage(2), OPTIONS, task);
  expect(task.reportProgress.mock.calls.map(counts => counts.join('/'))).toEqual([
    '0/2',
    '1/2',
    '2/2',
  ]);
});

it('reads no further photo after cancellation', async () => {
  const controller = new AbortController();
  const readPhoto = jest.fn(() => {
    controller.abort();
    return PAGE.readPhoto();
  });
  const pages = repeatPage(3).map(page => ({ ...page, readPhoto }));
  const result = buildScanPdf(processor, pages, OPTIONS, createTask(controller.signal));
  await expect(result).rejects.toThrow(CancellationError);
  expect(readPhoto).toHaveBeenCalledTimes(1);
});

it('identifies a damaged page', async () => {
  const pages = [PAGE, { ...PAGE, readPhoto: async () => new Uint8Array(10) }];
  const result = buildScanPdf(processor, pages, OPTIONS, createTask());
  await expect(result).rejects.toThrow(DamagedPageError);
  await expect(result).rejects.toMatchObject({ pageNumber: 2 });
});

it('refuses too many pages before rendering any', async () => {
  const task = createTask();
  const result = buildScanPdf(processor, repeatPage(MAX_PAGE_COUNT + 1), OPTIONS, task);
  await expect(result).rejects.toThrow(PdfTooLargeError);
  expect(task.reportProgress).not.toHaveBeenCalled();
});

it('identifies the page that exceeds MAX_PDF_BYTES', async () => {
  const image = { width: 1, height: 1, bytes: new Uint8Array(0.4 * MAX_PDF_BYTES) };
  const largeOutputProcessor = { ...processor, renderPages: async () => [image] };
  const result = buildScanPdf(largeOutputProcessor, repeatPage(5), OPTIONS, createTask());
  await expect(result).rejects.toMatchObject({ pageNumber: 3 });
});

it('has a size within 10% of estimatePdfBytes', async () => {
  const pages = repeatPage(8);
  const { bytes } = await buildScanPdf(processor, pages, OPTIONS, createTask());
  const estimatedByteCount = await estimatePdfBytes(processor, pages, OPTIONS, createTask().signal);
  expect(Math.abs(estimatedByteCount / bytes.length - 1)).toBeLessThan(0.1);
});

it('renders no further sample for a cancelled estimate', async () => {
  const estimate = estimatePdfBytes(processor, repeatPage(3), OPTIONS, AbortSignal.abort());
  await expect(estimate).rejects.toThrow(CancellationError);
});
