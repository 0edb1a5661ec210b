import { useState, type ReactNode } from 'react';
import { writeNamedCopies, type StoredDocument } from '../../../entities/document';
import { getErrorMessage, useTranslate } from '../../../shared/i18n';
import { CancellationError, getDirectoryName } from '../../../shared/lib';
import { useServices } from '../../../shared/services';
import { useStoreMutation, type DataStore } from '../../../shared/storage';
import { useProgressTask, useToast } from '../../../shared/ui';
import { documentBrowserLocales } from '../locales';

// One file of at most this size is copied so quickly that a dialog would only flash.
const MAX_QUICK_COPY_BYTES = 5_000_000;

interface DocumentDelivery {
  shareDocuments: (documents: StoredDocument[]) => void;
  exportDocuments: (documents: StoredDocument[]) => void;
  deliveryDialog: ReactNode;
}

/** Hands readable copies of documents to other apps. */
export function useDocumentDelivery(): DocumentDelivery {
  const t = useTranslate(documentBrowserLocales);
  const { filePicker, fileSystem, sharing } = useServices();
  const { showToast } = useToast();
  const { runTask, progressDialog } = useProgressTask(t('preparing'));
  const [isQuickCopy, setIsQuickCopy] = useState(false);

  function writeCopies(store: DataStore, documents: StoredDocument[]): Promise<string[]> {
    setIsQuickCopy(documents.length === 1 && documents[0].sizeBytes <= MAX_QUICK_COPY_BYTES);
    return runTask(task => writeNamedCopies(fileSystem, store, documents, task));
  }

  function reportFailure(error: Error): void {
    if (error instanceof CancellationError) return;
    showToast({ message: getErrorMessage(error), tone: 'error' });
  }

  // The receiving app may still be reading these copies, so they stay until a lock or launch.
  const { mutate: shareDocuments } = useStoreMutation(
    [],
    async (store, documents: StoredDocument[]) =>
      sharing.shareFiles(await writeCopies(store, documents)),
    { onError: reportFailure },
  );

  const { mutate: exportDocuments } = useStoreMutation(
    [],
    async (store, documents: StoredDocument[]) => {
      const paths = await writeCopies(store, documents);
      try {
        if (await filePicker.exportFiles(paths)) showToast({ message: t('exported') });
      } finally {
        await fileSystem.deletePath(getDirectoryName(paths[0]));
      }
    },
    { onError: reportFailure },
  );

  return { shareDocuments, exportDocuments, deliveryDialog: isQuickCopy ? null : progressDialog };
}
