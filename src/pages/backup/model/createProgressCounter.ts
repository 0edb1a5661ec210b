import { throwIfCancelled, type TaskContext } from '../../../shared/lib';

/** Each report renders the screen, which must not happen for each of thousands of chunks. */
const MAX_REPORT_COUNT = 200;

/** Returns a function that adds processed bytes, and throws once the task is cancelled. */
export function createProgressCounter(
  { signal, reportProgress }: TaskContext,
  totalBytes: number,
): (byteCount: number) => void {
  let completedBytes = 0;
  let nextReportBytes = 0;
  return byteCount => {
    throwIfCancelled(signal);
    completedBytes += byteCount;
    if (completedBytes < nextReportBytes) return;
    nextReportBytes = completedBytes + totalBytes / MAX_REPORT_COUNT;
    reportProgress(Math.min(completedBytes, totalBytes), totalBytes);
  };
}
