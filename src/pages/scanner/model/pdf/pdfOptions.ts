import type { JpegOptions, PageEdits, Size } from '../../../../shared/imaging/types';

export const PAGE_SIZES = ['fit', 'a4', 'letter', 'legal'] as const;
export const PDF_QUALITIES = ['small', 'standard', 'best'] as const;

export type PageSize = (typeof PAGE_SIZES)[number];
export type PdfQuality = (typeof PDF_QUALITIES)[number];
export type ScanLayout = 'document' | 'idCard';

export interface PdfOptions {
  pageSize: PageSize;
  quality: PdfQuality;
  layout: ScanLayout;
}

export interface PdfSourcePage extends PageEdits {
  readPhoto(): Promise<Uint8Array>;
}

export const MAX_PAGE_COUNT = 200;
/** The PDF is assembled in memory, where it exists twice while it is serialised. */
export const MAX_PDF_BYTES = 100_000_000;

const POINTS_PER_INCH = 72;
export const POINTS_PER_MM = POINTS_PER_INCH / 25.4;

const A4_SIZE: Size = { width: 210 * POINTS_PER_MM, height: 297 * POINTS_PER_MM };

/** Portrait sizes in points. A 'fit' sheet has the area of A4 and the proportions of its image. */
export const SHEET_SIZES: Record<PageSize, Size> = {
  fit: A4_SIZE,
  a4: A4_SIZE,
  letter: { width: 8.5 * POINTS_PER_INCH, height: 11 * POINTS_PER_INCH },
  legal: { width: 8.5 * POINTS_PER_INCH, height: 14 * POINTS_PER_INCH },
};

/** ISO/IEC 7810 ID-1, in points. */
export const ID_CARD_SIZE: Size = { width: 85.6 * POINTS_PER_MM, height: 53.98 * POINTS_PER_MM };

/** Cards have smaller print than documents, and are photographed from closer. */
const ID_CARD_DPI_FACTOR = 2;

const QUALITY_SETTINGS = {
  small: { dpi: 150, jpegQuality: 50, targetByteCount: 150_000 },
  // The target leaves room for the PDF's own structure within 250 KB a page.
  standard: { dpi: 200, jpegQuality: 70, targetByteCount: 248_000 },
  best: { dpi: 300, jpegQuality: 85, targetByteCount: 2_000_000 },
} satisfies Record<PdfQuality, object>;

const LETTER_COUNTRY_CODES = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

/** `countryCode` is an ISO 3166-1 alpha-2 code. */
export function getDefaultPageSize(countryCode: string): PageSize {
  return LETTER_COUNTRY_CODES.includes(countryCode.toUpperCase()) ? 'letter' : 'a4';
}

/** Limits the pixel count, not the long side, so that a long receipt keeps its resolution. */
export function getJpegOptions({ pageSize, quality, layout }: PdfOptions): JpegOptions {
  const { dpi, ...encoding } = QUALITY_SETTINGS[quality];
  const { width, height } = layout === 'idCard' ? ID_CARD_SIZE : SHEET_SIZES[pageSize];
  const pixelsPerPoint = (layout === 'idCard' ? dpi * ID_CARD_DPI_FACTOR : dpi) / POINTS_PER_INCH;
  const maxPixelCount = Math.ceil(width * pixelsPerPoint) * Math.ceil(height * pixelsPerPoint);
  return { maxPixelCount, ...encoding };
}
