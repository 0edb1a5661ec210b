import { useTranslate } from '../../../shared/i18n';
import { useServices } from '../../../shared/services';
import { useStoreMutation } from '../../../shared/storage';
import { useToast } from '../../../shared/ui';
import { contactsLocales } from '../locales';
import { listContacts } from '../model/contactRepository';
import { writeVcardFile } from '../model/writeVcardFile';

/** Returns a function that saves every contact as one vCard file, where the user chooses. */
export function useContactExport(): () => void {
  const t = useTranslate(contactsLocales);
  const { filePicker, fileSystem } = useServices();
  const { showToast } = useToast();
  return useStoreMutation([], async ({ database }) => {
    const path = await writeVcardFile(fileSystem, t('title'), await listContacts(database));
    if (await filePicker.exportFiles([path])) showToast({ message: t('exported') });
  }).mutate;
}
