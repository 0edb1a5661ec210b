import { getTranslate } from '../../../shared/i18n';
import { FileTooLargeError } from '../../../shared/storage';
import { lettersLocales } from '../locales';

export class LetterRefusedError extends Error {
  constructor(readonly reason: 'notLetter' | 'newerVersion' | 'notForThisPhone') {
    super(`The letter file was refused with reason "${reason}"`);
  }
}

/** The card exists, but its secret key is missing from the keychain or cannot be read. */
export class SecretKeyUnavailableError extends Error {}

/** Returns the user-facing text for an expected failure, and undefined for any other `error`. */
export function getLetterErrorMessage(error: unknown): string | undefined {
  const t = getTranslate(lettersLocales);
  if (error instanceof LetterRefusedError) return t(`refusal.${error.reason}`);
  if (error instanceof FileTooLargeError) return t('refusal.tooLarge');
  return error instanceof SecretKeyUnavailableError ? t('keyUnavailable') : undefined;
}
