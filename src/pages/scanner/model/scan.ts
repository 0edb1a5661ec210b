import { WHOLE_PHOTO_CORNERS } from '../../../shared/imaging/geometry';
import type { Corners, PageEdits, PageFilter, Rotation, Size } from '../../../shared/imaging/types';
import type { PageSize, PdfQuality, ScanLayout } from './pdf/pdfOptions';

export const PAGE_FILTERS: PageFilter[] = ['original', 'color', 'grayscale', 'blackAndWhite'];

export const DEFAULT_FILTER: PageFilter = 'color';

/** An untouched photo with the edits that make it a page. The size is the upright photo's. */
export interface ScanPage extends Size {
  id: string;
  photoPath: string;
  /** A reduced, upright copy of the photo, from which screens draw. */
  previewPath: string;
  /** Null while no page was detected and the user has not cropped the photo. */
  corners: Corners | null;
  rotation: Rotation;
  filter: PageFilter;
}

export interface Scan {
  id: string;
  /** The saved PDF that this scan produced or, for a draft, edits. */
  documentId: string | null;
  documentName: string | null;
  layout: ScanLayout;
  /** The options of the last save, or null before the first. */
  pageSize: PageSize | null;
  quality: PdfQuality | null;
  pages: ScanPage[];
}

export function getPageEdits({ corners, rotation, filter }: ScanPage): PageEdits {
  return { corners: corners ?? WHOLE_PHOTO_CORNERS, rotation, filter };
}

const NEXT_ROTATION: Record<Rotation, Rotation> = { 0: 90, 90: 180, 180: 270, 270: 0 };

export function getNextRotation(rotation: Rotation): Rotation {
  return NEXT_ROTATION[rotation];
}
