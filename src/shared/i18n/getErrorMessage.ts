import { DiskFullError } from '../services';
import { commonLocales } from './locales';
import { getTranslate } from './translation';

/** Returns the user-facing text for a failure that has no message of its own. */
export function getErrorMessage(error: unknown): string {
  return getTranslate(commonLocales)(error instanceof DiskFullError ? 'diskFull' : 'actionFailed');
}
