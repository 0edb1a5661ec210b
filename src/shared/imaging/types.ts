export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/**
 * Page corners, clockwise from the top left. Unless a function states otherwise, coordinates are
 * fractions (0..1) of the upright image's width and height.
 */
export type Corners = [Point, Point, Point, Point];

/** Clockwise rotation in degrees. */
export type Rotation = 0 | 90 | 180 | 270;

export type PageFilter = 'original' | 'color' | 'grayscale' | 'blackAndWhite';

/** Upright luma pixels, one byte each, with no row padding. */
export interface LumaImage extends Size {
  pixels: Uint8Array;
}

/** Upright RGBA pixels, four bytes each, with no row padding. */
export interface RgbaImage extends Size {
  pixels: Uint8Array;
}

/** An upright JPEG without metadata. */
export interface JpegImage extends Size {
  bytes: Uint8Array;
}

export interface FrameAnalysis {
  /** Null if no page was found with confidence. */
  corners: Corners | null;
  /** Mean luma, 0..255. */
  brightness: number;
  /** False if the page area is blurred by motion or focus. */
  isSharp: boolean;
}

/** `width` and `height` are those of the upright photo. */
export interface PhotoAnalysis extends Size {
  /** Null if no page was found with confidence. A flat scan gives the corners of the image. */
  corners: Corners | null;
}

export interface PageEdits {
  corners: Corners;
  rotation: Rotation;
  filter: PageFilter;
}

export interface JpegOptions {
  /** Upper bound of the output's width × height. An image is never enlarged. */
  maxPixelCount: number;
  /** 0..100. */
  jpegQuality: number;
  /** If the output is larger, its quality is lowered, but not below the limit of legibility. */
  targetByteCount?: number;
}

export type PageRenderRequest = PageEdits & JpegOptions;
