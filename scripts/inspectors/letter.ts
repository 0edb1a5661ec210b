import { readFile, stat } from 'node:fs/promises';
import { MAX_LETTER_FILE_BYTES } from '../../src/pages/letters/model/letter';
import {
  getLetterErrorMessage,
  LetterRefusedError,
} from '../../src/pages/letters/model/letterErrors';
import { formatFingerprint } from '../../src/pages/letters/model/cardPayload';
import { decodeEnvelope, parseLetterFile } from '../../src/pages/letters/model/letterFile';
import { FileTooLargeError } from '../../src/shared/storage';

export const EXTENSIONS = ['.letter'];

/** Only the recipient's phone can open the box, so this reports what is outside it. */
async function inspectEnvelope(path: string): Promise<unknown> {
  const { size } = await stat(path);
  if (size > MAX_LETTER_FILE_BYTES) {
    throw new FileTooLargeError(`size ${size} exceeds ${MAX_LETTER_FILE_BYTES}`);
  }
  const file = parseLetterFile(await readFile(path));
  const envelope = decodeEnvelope(file);
  if (!envelope) throw new LetterRefusedError('notForThisPhone');
  return { ...file, senderFingerprint: formatFingerprint(envelope.from) };
}

export function inspectFile(path: string): Promise<unknown> {
  return inspectEnvelope(path).catch((error: Error) => {
    throw new Error(getLetterErrorMessage(error) ?? error.message, { cause: error });
  });
}
