import { useEffect, useState, type ReactNode } from 'react';
import { commonLocales, useTranslate } from '../../i18n';
import type { TaskContext } from '../../lib';
import { BlockMeter } from '../BlockMeter';
import { Button } from '../controls/Button';
import { Dialog } from './Dialog';

interface Progress {
  completedCount: number;
  totalCount: number;
}

interface ProgressTask {
  /** Runs `task` behind a dialog with its progress and a Cancel button. */
  runTask: <Result>(task: (context: TaskContext) => Promise<Result>) => Promise<Result>;
  /** Render it anywhere in the screen. */
  progressDialog: ReactNode;
}

const NO_PROGRESS: Progress = { completedCount: 0, totalCount: 0 };

/**
 * `formatCount` writes each side of "3 of 12", for tasks that count bytes. The task is cancelled
 * if the calling component unmounts, unless `survivesUnmount`.
 */
export function useProgressTask(
  title: string,
  formatCount: (count: number) => string = String,
  { survivesUnmount = false }: { survivesUnmount?: boolean } = {},
): ProgressTask {
  const t = useTranslate(commonLocales);
  const [controller, setController] = useState<AbortController | null>(null);
  const [{ completedCount, totalCount }, setProgress] = useState(NO_PROGRESS);
  useEffect(
    () => (survivesUnmount ? undefined : () => controller?.abort()),
    [controller, survivesUnmount],
  );

  const runTask: ProgressTask['runTask'] = async task => {
    const taskController = new AbortController();
    setController(taskController);
    setProgress(NO_PROGRESS);
    try {
      return await task({
        signal: taskController.signal,
        reportProgress: (completed, total) =>
          setProgress({ completedCount: completed, totalCount: total }),
      });
    } finally {
      setController(null);
    }
  };

  const counts = { completed: formatCount(completedCount), total: formatCount(totalCount) };
  const progressDialog = controller && (
    <Dialog
      title={title}
      message={totalCount > 0 ? t('progress', counts) : t('loading')}
      content={
        <BlockMeter
          label={title}
          fraction={completedCount / Math.max(1, totalCount)}
          blockCount={20}
        />
      }
      onClose={() => controller.abort()}
    >
      <Button variant="secondary" label={t('cancel')} onPress={() => controller.abort()} />
    </Dialog>
  );
  return { runTask, progressDialog };
}
