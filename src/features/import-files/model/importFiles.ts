import { CancellationError, type TaskContext } from '../../../shared/lib';
import type { PickedFile } from '../../../shared/services';

/** Thrown by an importer for a file whose content is already stored. */
export class DuplicateFileError extends Error {}

export interface ImportFailure {
  fileName: string;
  error: unknown;
}

export interface ImportReport<Item> {
  items: Item[];
  failures: ImportFailure[];
}

/** Imports `files` in order. Neither a failure nor a cancellation undoes the other files. */
export async function importFiles<Item, Source extends PickedFile>(
  files: Source[],
  importFile: (file: Source) => Promise<Item>,
  { signal, reportProgress }: TaskContext,
): Promise<ImportReport<Item>> {
  const report: ImportReport<Item> = { items: [], failures: [] };
  for (const [index, file] of files.entries()) {
    if (signal.aborted) break;
    reportProgress(index, files.length);
    try {
      report.items.push(await importFile(file));
    } catch (error) {
      if (error instanceof CancellationError) break;
      report.failures.push({ fileName: file.name, error });
    }
  }
  // A copy that cannot be released now is deleted at the next launch.
  await Promise.allSettled(files.map(file => file.release()));
  return report;
}
