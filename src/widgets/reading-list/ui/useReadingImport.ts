import type { ReactNode } from 'react';
import { getReaderRoute, READING_ITEMS_RESOURCE } from '../../../entities/reading-item';
import { useFileImport, useSavedToast } from '../../../features/import-files';
import { useServices } from '../../../shared/services';
import { importReadingFile, type ReadingImporter } from '../model/importReadingFile';

export interface ReadingImportOptions {
  /** The tool's name, also used in "Saved to …". */
  title: string;
  importer: ReadingImporter;
  getFailureReason: (error: unknown) => string | undefined;
}

/** The toast opens a single new item in the reader, and several as a list. */
export function useReadingImport({ title, importer, getFailureReason }: ReadingImportOptions): {
  importFiles: () => void;
  importDialog: ReactNode;
} {
  const services = useServices();
  const showSavedToast = useSavedToast();
  const listName = importer.kind === 'book' ? 'Books' : 'Articles';
  const { startImport, importDialog } = useFileImport({
    resourceNames: [READING_ITEMS_RESOURCE],
    importFile: (store, file, signal) => importReadingFile(services, store, importer, file, signal),
    getFailureReason,
    onImported: itemIds =>
      showSavedToast(
        title,
        itemIds.length === 1
          ? getReaderRoute(importer.kind, itemIds[0])
          : { name: listName, params: { itemIds } },
      ),
  });
  return {
    importFiles: () => startImport(() => services.filePicker.pickFiles({ allowsMultiple: true })),
    importDialog,
  };
}
