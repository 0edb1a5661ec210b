import { fromBase64any, toBase64 } from '@exodus/bytes/base64.js';
import { z } from 'zod';

export const FORMAT_VERSION = 1;

const PUBLIC_KEY_BYTES = 32;

/** Returns undefined, which no schema here accepts, if `parseText` throws a `SyntaxError`. */
function parseOrUndefined<Value>(
  parseText: (text: string) => Value,
  text: string,
): Value | undefined {
  try {
    return parseText(text);
  } catch (error) {
    if (error instanceof SyntaxError) return undefined;
    throw error;
  }
}

/** Returns undefined if `text` is not JSON. */
export function parseJson(text: string): unknown {
  return parseOrUndefined(JSON.parse, text);
}

/** Decodes either base64 alphabet, with or without padding. */
export const base64BytesSchema = z
  .string()
  .transform(text => parseOrUndefined(base64 => fromBase64any(base64), text))
  .pipe(z.instanceof(Uint8Array));

/** Gives standard padded base64, so that equal keys are equal strings. */
export const publicKeySchema = base64BytesSchema
  .refine(bytes => bytes.length === PUBLIC_KEY_BYTES)
  .transform(bytes => toBase64(bytes));
