import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslate } from '../../../shared/i18n';
import type { PickedFile } from '../../../shared/services';
import { useStoreMutation, type DataStore } from '../../../shared/storage';
import { useProgressTask, useToast } from '../../../shared/ui';
import { importFilesLocales } from '../locales';
import { importFiles, type ImportReport } from '../model/importFiles';
import { ImportFailureDialog } from './ImportFailureDialog';

type PickFiles<Source> = () => Promise<Source[]>;

interface FileImportOptions<Item, Source> {
  /** The resources whose queries the import changes. */
  resourceNames: string[];
  importFile: (store: DataStore, file: Source, signal: AbortSignal) => Promise<Item>;
  /** Explains the importer's own errors. Undefined selects a general explanation. */
  getFailureReason?: (error: unknown) => string | undefined;
  /** Called with at least one item, once the user has seen any failures. */
  onImported: (items: Item[]) => void;
}

interface FileImport<Source> {
  startImport: (pickFiles: PickFiles<Source>) => void;
  /** True from the opening of the picker until the last file is stored. */
  isImporting: boolean;
  /** Render it anywhere in the screen. */
  importDialog: ReactNode;
}

/** The app's one import flow: pick, progress with Cancel, then what failed and why. */
export function useFileImport<Item, Source extends PickedFile = PickedFile>({
  resourceNames,
  importFile,
  getFailureReason,
  onImported,
}: FileImportOptions<Item, Source>): FileImport<Source> {
  const t = useTranslate(importFilesLocales);
  const { showToast } = useToast();
  // A lock unmounts the screen. The import then finishes, and reports failures without names.
  const { runTask, progressDialog } = useProgressTask(t('importing'), {
    survivesUnmount: true,
  });
  const isMounted = useRef(false);
  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);
  const [failedReport, setFailedReport] = useState<ImportReport<Item> | null>(null);

  const mutation = useStoreMutation(resourceNames, async (store, pickFiles: PickFiles<Source>) => {
    const files = await pickFiles();
    if (files.length === 0) return { items: [], failures: [] };
    const report = await runTask(task =>
      importFiles(files, file => importFile(store, file, task.signal), task),
    );
    if (!isMounted.current && report.failures.length > 0) {
      showToast({ message: t('failureTitle', { count: report.failures.length }), tone: 'error' });
    }
    return report;
  });

  function finishImport({ items }: ImportReport<Item>): void {
    setFailedReport(null);
    if (items.length > 0) onImported(items);
  }

  function startImport(pickFiles: PickFiles<Source>): void {
    if (mutation.isPending) return;
    mutation.mutate(pickFiles, {
      onSuccess: report =>
        report.failures.length > 0 ? setFailedReport(report) : finishImport(report),
    });
  }

  const failureDialog = failedReport && (
    <ImportFailureDialog
      failures={failedReport.failures}
      getFailureReason={getFailureReason}
      onClose={() => finishImport(failedReport)}
    />
  );
  return {
    startImport,
    isImporting: mutation.isPending,
    importDialog: progressDialog ?? failureDialog,
  };
}
