import { useState, type ReactNode } from 'react';
import { useFileImport, useSavedToast } from '../../../features/import-files';
import { useFormatter, useTranslate } from '../../../shared/i18n';
import { useServices } from '../../../shared/services';
import { contactsLocales } from '../locales';
import { CONTACTS_RESOURCE } from '../model/contact';
import type { ContactImportReport } from '../model/importContacts';
import { VcardFileError } from '../model/vcard/vcardErrors';
import { MAX_CARD_COUNT } from '../model/vcard/vcardLimits';
import { ImportReportDialog } from './ImportReportDialog';

interface ContactImport {
  pickVcardFiles: () => void;
  /** Render it anywhere in the screen. */
  importDialog: ReactNode;
}

export function useContactImport(): ContactImport {
  const t = useTranslate(contactsLocales);
  const { formatNumber } = useFormatter();
  const { filePicker, fileSystem } = useServices();
  const showSavedToast = useSavedToast();
  const [shownReports, setShownReports] = useState<ContactImportReport[] | null>(null);

  function finishImport(reports: ContactImportReport[]): void {
    setShownReports(null);
    const contactId = reports.flatMap(report => report.addedIds).at(0);
    if (contactId) showSavedToast(t('title'), { name: 'ContactDetail', params: { contactId } });
  }

  const { startImport, importDialog } = useFileImport({
    resourceNames: [CONTACTS_RESOURCE],
    async importFile({ database }, file, signal) {
      // The parser loads the tables of every legacy charset, which the list does not need.
      const { importContacts } = await import('../model/importContacts');
      return importContacts(fileSystem, database, file, signal);
    },
    getFailureReason: error =>
      error instanceof VcardFileError
        ? t(error.reason, { limit: formatNumber(MAX_CARD_COUNT) })
        : undefined,
    onImported(reports) {
      const hasSkippedCards = reports.some(
        ({ duplicateCount, failures }) => duplicateCount > 0 || failures.length > 0,
      );
      if (hasSkippedCards) setShownReports(reports);
      else finishImport(reports);
    },
  });

  const reportDialog = shownReports && (
    <ImportReportDialog reports={shownReports} onClose={() => finishImport(shownReports)} />
  );
  return {
    pickVcardFiles: () => startImport(() => filePicker.pickFiles({ allowsMultiple: true })),
    importDialog: importDialog ?? reportDialog,
  };
}
