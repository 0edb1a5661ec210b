import {
  DamagedFileError,
  NewerFormatError,
  UnknownFormatError,
  WrongKeyError,
} from '../../../shared/crypto';
import { InvalidRowPageError, NewerSchemaError } from '../../../shared/database';
import { useTranslate } from '../../../shared/i18n';
import { CancellationError } from '../../../shared/lib';
import { DiskFullError } from '../../../shared/services';
import { backupLocales } from '../locales';

// A subclass precedes its base class.
const RESTORE_FAILURES = [
  { errorClass: WrongKeyError, messageKey: 'keyIncorrect' },
  { errorClass: UnknownFormatError, messageKey: 'notBackup' },
  { errorClass: DamagedFileError, messageKey: 'damagedBackup' },
  { errorClass: InvalidRowPageError, messageKey: 'damagedBackup' },
  { errorClass: NewerFormatError, messageKey: 'newerBackup' },
  { errorClass: NewerSchemaError, messageKey: 'newerBackup' },
] as const;

/** Returns the text for `error`, or undefined if there is no error or the user cancelled. */
export function useFailureMessage(
  operation: 'backup' | 'restore',
  error: unknown,
): string | undefined {
  const t = useTranslate(backupLocales);

  if (error === null || error instanceof CancellationError) return undefined;
  // It names no amount, because an amount that the visible data cannot explain hints at layers.
  if (error instanceof DiskFullError) return t(`notEnoughSpace.${operation}`);
  if (operation === 'backup') return t('backupFailed');
  const failure = RESTORE_FAILURES.find(({ errorClass }) => error instanceof errorClass);
  return t(failure?.messageKey ?? 'restoreFailed');
}
