import { useEffect } from 'react';
import { useSavedToast } from '../../../features/import-files';
import { useTranslate } from '../../../shared/i18n';
import { useServices, type PickedFile } from '../../../shared/services';
import { lettersLocales } from '../locales';
import type { LettersContext } from '../model/lettersContext';
import { useLettersMutation } from './useLettersMutation';

async function importIncomingFile(context: LettersContext, file: PickedFile): Promise<string> {
  try {
    const { importLetter } = await import('../model/importLetter');
    return await importLetter(context, file);
  } finally {
    // A copy that cannot be deleted must not fail the import.
    await Promise.allSettled([file.release()]);
  }
}

/** Files each letter that is opened from another app, and leaves the user on the current screen. */
export function IncomingLetterListener(): null {
  const t = useTranslate(lettersLocales);
  const { incomingFiles } = useServices();
  const showSavedToast = useSavedToast();
  const { mutate: importFile } = useLettersMutation(importIncomingFile, letterId =>
    showSavedToast(t('title'), { name: 'LetterReader', params: { letterId } }),
  );
  useEffect(() => incomingFiles.subscribe(importFile), [importFile, incomingFiles]);
  return null;
}
