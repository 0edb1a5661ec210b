import type { Point, Size } from '../../../../shared/imaging/types';
import {
  ID_CARD_SIZE,
  POINTS_PER_MM,
  SHEET_SIZES,
  type PageSize,
  type PdfOptions,
  type ScanLayout,
} from './pdfOptions';

export const IMAGES_PER_SHEET: Record<ScanLayout, number> = { document: 1, idCard: 2 };

/** The narrowest common till roll. A sheet is lengthened rather than show a receipt narrower. */
const MIN_IMAGE_WIDTH_POINTS = 57 * POINTS_PER_MM;
/** The largest page side that PDF readers must support. */
const MAX_SHEET_LENGTH_POINTS = 14_400;
const CARD_GAP_POINTS = 15 * POINTS_PER_MM;
/** A crop whose proportions are further from ID-1 is another document, and is not stretched. */
const MAX_CARD_ASPECT_ERROR = 0.1;

/** In points, from the bottom left of the sheet. */
type ImageFrame = Point & Size;

interface SheetLayout {
  sheetSize: Size;
  frames: ImageFrame[];
}

function isLandscape({ width, height }: Size): boolean {
  return width > height;
}

function matchOrientation(size: Size, reference: Size): Size {
  if (isLandscape(size) === isLandscape(reference)) return size;
  return { width: size.height, height: size.width };
}

function multiplySize({ width, height }: Size, scale: number): Size {
  return { width: width * scale, height: height * scale };
}

function getContainScale(size: Size, bounds: Size): number {
  return Math.min(bounds.width / size.width, bounds.height / size.height);
}

function getPointsPerPixel(image: Size, paper: Size, pageSize: PageSize): number {
  const preferredScale =
    pageSize === 'fit'
      ? Math.sqrt((paper.width * paper.height) / (image.width * image.height))
      : getContainScale(image, paper);
  const minScale = MIN_IMAGE_WIDTH_POINTS / Math.min(image.width, image.height);
  const maxScale = MAX_SHEET_LENGTH_POINTS / Math.max(image.width, image.height);
  return Math.min(maxScale, Math.max(minScale, preferredScale));
}

function layOutDocument(image: Size, pageSize: PageSize): SheetLayout {
  const paper = matchOrientation(SHEET_SIZES[pageSize], image);
  const { width, height } = multiplySize(image, getPointsPerPixel(image, paper, pageSize));
  const sheetSize =
    pageSize === 'fit'
      ? { width, height }
      : { width: Math.max(paper.width, width), height: Math.max(paper.height, height) };
  const origin = { x: (sheetSize.width - width) / 2, y: (sheetSize.height - height) / 2 };
  return { sheetSize, frames: [{ ...origin, width, height }] };
}

function getCardSize(image: Size): Size {
  const card = matchOrientation(ID_CARD_SIZE, image);
  const aspectError = Math.abs(image.width / image.height / (card.width / card.height) - 1);
  if (aspectError <= MAX_CARD_ASPECT_ERROR) return card;
  return multiplySize(image, getContainScale(image, card));
}

/** Centres the cards in one column, with the first at the top. */
function layOutCards(images: Size[], pageSize: PageSize): SheetLayout {
  const cards = images.map(getCardSize);
  const paddedColumn = {
    width: Math.max(...cards.map(card => card.width)) + 2 * CARD_GAP_POINTS,
    height: cards.reduce((sum, card) => sum + card.height + CARD_GAP_POINTS, CARD_GAP_POINTS),
  };
  const sheetSize = pageSize === 'fit' ? paddedColumn : SHEET_SIZES[pageSize];
  let y = (sheetSize.height + paddedColumn.height) / 2;
  const frames = cards.map(card => {
    y -= CARD_GAP_POINTS + card.height;
    return { x: (sheetSize.width - card.width) / 2, y, ...card };
  });
  return { sheetSize, frames };
}

/** Returns the size of the sheet that holds `images`, and one frame for each of them. */
export function layOutSheet(images: Size[], { layout, pageSize }: PdfOptions): SheetLayout {
  return layout === 'idCard' ? layOutCards(images, pageSize) : layOutDocument(images[0], pageSize);
}
