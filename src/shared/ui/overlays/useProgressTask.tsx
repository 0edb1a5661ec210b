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

interface ProgressTaskOptions {
  /** Shows "25%" in place of "3 of 12". */
  showsPercentage?: boolean;
  /** By default, the task is cancelled when the calling component unmounts. */
  survivesUnmount?: boolean;
}

export function useProgressTask(
  title: string,
  { showsPercentage = false, survivesUnmount = false }: ProgressTaskOptions = {},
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

  const fraction = completedCount / Math.max(1, totalCount);
  const progressText = showsPercentage
    ? `${Math.floor(fraction * 100)}%`
    : t('progress', { completed: completedCount, total: totalCount });
  const progressDialog = controller && (
    <Dialog
      title={title}
      message={totalCount > 0 ? progressText : t('loading')}
      content={<BlockMeter label={title} fraction={fraction} blockCount={20} />}
      onClose={() => controller.abort()}
    >
      <Button variant="secondary" label={t('cancel')} onPress={() => controller.abort()} />
    </Dialog>
  );
  return { runTask, progressDialog };
}
