import { fromBase64 } from '@exodus/bytes/base64.js';
import { toHex } from '@exodus/bytes/hex.js';
import { z } from 'zod';
import { MAX_LABEL_LENGTH, type Card } from './letter';
import { FORMAT_VERSION, parseJson, publicKeySchema } from './wireFormat';

const FINGERPRINT_BYTES = 8;

const payloadSchema = z.object({
  v: z.literal(FORMAT_VERSION),
  label: z.string().trim().min(1),
  pk: publicKeySchema,
});

const newerPayloadSchema = z.object({ v: z.int().gt(FORMAT_VERSION), pk: z.string() });

/** Returns the text of the card's QR code. */
export function formatCardPayload({ label, publicKey }: Card): string {
  return JSON.stringify({ v: FORMAT_VERSION, label, pk: publicKey });
}

export function parseCardPayload(payload: string): Card | 'malformed' | 'newerVersion' {
  const json = parseJson(payload);
  const { data } = payloadSchema.safeParse(json);
  if (!data) return newerPayloadSchema.safeParse(json).success ? 'newerVersion' : 'malformed';
  const labelCharacters = Array.from(data.label.replace(/\p{Cc}/gu, ' '));
  return { label: labelCharacters.slice(0, MAX_LABEL_LENGTH).join(''), publicKey: data.pk };
}

/** Returns the start of `publicKey` as groups of four hexadecimal digits. */
export function formatFingerprint(publicKey: string): string {
  const digits = toHex(fromBase64(publicKey).subarray(0, FINGERPRINT_BYTES));
  return digits.toUpperCase().replace(/.{4}(?=.)/g, '$& ');
}
