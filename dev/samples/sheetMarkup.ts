import type { Size } from '../../src/shared/imaging/types';

/** SVG elements on white paper. Sizes and coordinates are in millimetres. */
export interface Sheet extends Size {
  elements: string[];
}

export const A4: Size = { width: 210, height: 297 };
export const SERIF = 'font-family="Liberation Serif, Times New Roman, serif"';
export const MONOSPACE = 'font-family="DejaVu Sans Mono, Menlo, monospace"';
export const BOLD = 'font-weight="bold"';
export const CENTERED = 'text-anchor="middle"';
export const RIGHT_ALIGNED = 'text-anchor="end"';

const LINE_HEIGHT = 1.45;

/** Draws each line of `text`, with the first baseline at `y`. */
export function drawText(
  x: number,
  y: number,
  size: number,
  text: string,
  ...attributes: string[]
): string {
  const style = `font-size="${size}" ${attributes.join(' ')}`;
  return text
    .split('\n')
    .map(
      (line, index) =>
        `<text x="${x}" y="${y + index * size * LINE_HEIGHT}" ${style}>${line}</text>`,
    )
    .join('');
}

export function drawRect(
  x: number,
  y: number,
  width: number,
  height: number,
  fill: string,
): string {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" fill="${fill}"/>`;
}

export function buildSheetSvg({ width, height, elements }: Sheet, pixelsPerMm: number): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${width} ${height}"
    width="${Math.round(width * pixelsPerMm)}" height="${Math.round(height * pixelsPerMm)}"
    preserveAspectRatio="none" fill="#26262a" font-family="Liberation Sans, Arial, sans-serif">
    ${drawRect(0, 0, width, height, '#fff')}${elements.join('')}</svg>`;
}
