import { z } from 'zod';
import { defineSetting } from '../../../shared/storage';

export const MIN_TEXT_SIZE = 12;
export const MAX_TEXT_SIZE = 36;
export const TEXT_SIZE_STEP = 2;
export const TYPEFACES = ['serif', 'mono'] as const;

export const textSizeSetting = defineSetting(
  'reader.textSize',
  z.number().min(MIN_TEXT_SIZE).max(MAX_TEXT_SIZE),
  18,
);

export const typefaceSetting = defineSetting('reader.typeface', z.enum(TYPEFACES), 'serif');
