import type { Parser } from 'htmlparser2';
import { yieldToEventLoop } from '../../../shared/lib';

// Hermes parses this many characters of dense markup in about 60 ms. Most chapters are shorter.
export const SLICE_LENGTH = 50_000;

/** Writes all of `source` to `parser`, and lets touches and renders run between its slices. */
export async function parseInSlices(
  parser: Parser,
  source: string,
  signal?: AbortSignal,
): Promise<void> {
  for (let offset = 0; offset < source.length; offset += SLICE_LENGTH) {
    if (offset > 0) await yieldToEventLoop(signal);
    parser.write(source.slice(offset, offset + SLICE_LENGTH));
  }
  parser.end();
}
