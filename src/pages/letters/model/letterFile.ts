import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import { legacyHookDecode } from '@exodus/bytes/encoding.js';
import { z } from 'zod';
import { decodeUtf8, encodeUtf8 } from '../../../shared/lib';
import type { PublicKeyBox } from '../../../shared/services';
import { MAX_BODY_LENGTH, type LetterMessage, type MyCard } from './letter';
import { LetterRefusedError } from './letterErrors';
import { base64BytesSchema, FORMAT_VERSION, parseJson, publicKeySchema } from './wireFormat';

const NONCE_BYTES = 24;
const AUTHENTICATION_TAG_BYTES = 16;

const letterFileSchema = z.object({
  v: z.int(),
  from: z.string(),
  nonce: z.string(),
  box: z.string(),
});

// libsodium's binding subtracts the tag's length from that of the box without checking it.
const envelopeSchema = z.object({
  v: z.literal(FORMAT_VERSION),
  from: publicKeySchema,
  nonce: base64BytesSchema.refine(bytes => bytes.length === NONCE_BYTES),
  box: base64BytesSchema.refine(bytes => bytes.length >= AUTHENTICATION_TAG_BYTES),
});

const plaintextSchema = z.object({
  id: z.string().min(1),
  to: publicKeySchema,
  sentAt: z.iso.datetime({ offset: true }),
  body: z.string().max(MAX_BODY_LENGTH),
});

export type LetterFile = z.infer<typeof letterFileSchema>;

/** One changed byte can break the JSON, but at most one of the field names. */
function hasLetterFieldNames(text: string): boolean {
  return (
    Object.keys(letterFileSchema.shape).filter(name => !text.includes(`"${name}"`)).length <= 1
  );
}

/**
 * Identifies a letter by its content. Throws `LetterRefusedError` for any other file. For a letter
 * with damaged JSON, the result holds the whole text in `box` and never opens.
 */
export function parseLetterFile(bytes: Uint8Array): LetterFile {
  const text = legacyHookDecode(bytes);
  const { data: file } = letterFileSchema.safeParse(parseJson(text));
  if (!file) {
    if (!hasLetterFieldNames(text)) throw new LetterRefusedError('notLetter');
    return { v: FORMAT_VERSION, from: '', nonce: '', box: text };
  }
  // A file that differs from this version only in `v` cannot be told from one with a changed byte.
  if (file.v > FORMAT_VERSION && !decodeEnvelope({ ...file, v: FORMAT_VERSION })) {
    throw new LetterRefusedError('newerVersion');
  }
  return file;
}

/** Returns the decoded fields of `file`, or null if one is damaged. */
export function decodeEnvelope(file: LetterFile): z.infer<typeof envelopeSchema> | null {
  return envelopeSchema.safeParse(file).data ?? null;
}

export async function sealLetterFile(
  publicKeyBox: PublicKeyBox,
  myCard: MyCard,
  recipientPublicKey: string,
  { id, sentAt, body }: LetterMessage,
): Promise<Uint8Array> {
  const plaintext = { id, to: recipientPublicKey, sentAt: new Date(sentAt).toISOString(), body };
  const { nonce, box } = await publicKeyBox.sealMessage(
    encodeUtf8(JSON.stringify(plaintextSchema.parse(plaintext))),
    fromBase64(recipientPublicKey),
    fromBase64(myCard.secretKey),
  );
  const file: LetterFile = {
    v: FORMAT_VERSION,
    from: myCard.publicKey,
    nonce: toBase64(nonce),
    box: toBase64(box),
  };
  return encodeUtf8(JSON.stringify(file));
}

/** Returns null unless `file` is intact and addressed to `myCard`. */
export async function openLetterFile(
  publicKeyBox: PublicKeyBox,
  myCard: MyCard,
  file: LetterFile,
): Promise<{ senderPublicKey: string; message: LetterMessage } | null> {
  const envelope = decodeEnvelope(file);
  if (!envelope) return null;
  const plaintextBytes = await publicKeyBox.openMessage(
    envelope,
    fromBase64(envelope.from),
    fromBase64(myCard.secretKey),
  );
  if (!plaintextBytes) return null;
  const { data: plaintext } = plaintextSchema.safeParse(parseJson(decodeUtf8(plaintextBytes)));
  // Both parties derive one shared key, so our own box also opens with its recipient as `from`.
  if (plaintext?.to !== myCard.publicKey) return null;
  const { id, sentAt, body } = plaintext;
  return { senderPublicKey: envelope.from, message: { id, sentAt: Date.parse(sentAt), body } };
}
