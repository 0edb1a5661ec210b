import type { ReactNode } from 'react';
import { useFileImport, useSavedToast } from '../../../features/import-files';
import { useTranslate } from '../../../shared/i18n';
import { useServices } from '../../../shared/services';
import { Button } from '../../../shared/ui';
import { lettersLocales } from '../locales';
import { importLetter } from '../model/importLetter';
import { LETTERS_RESOURCE } from '../model/letter';
import { getLetterErrorMessage } from '../model/letterErrors';
import { useLettersContext } from '../model/lettersContext';

export function OpenLetterButton(): ReactNode {
  const t = useTranslate(lettersLocales);
  const { filePicker } = useServices();
  const context = useLettersContext();
  const showSavedToast = useSavedToast();
  const { startImport, importDialog } = useFileImport({
    resourceNames: [LETTERS_RESOURCE],
    importFile: (_store, file) => importLetter(context, file),
    getFailureReason: getLetterErrorMessage,
    onImported: ([letterId]) =>
      showSavedToast(t('title'), { name: 'LetterReader', params: { letterId } }),
  });
  return (
    <>
      <Button
        icon="inbox"
        label={t('openFile')}
        onPress={() => startImport(() => filePicker.pickFiles({ allowsMultiple: true }))}
      />
      {importDialog}
    </>
  );
}
