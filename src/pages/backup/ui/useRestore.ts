import { useMutation } from '@tanstack/react-query';
import noop from 'lodash-es/noop';
import type { ReactNode } from 'react';
import { isSetUpSetting } from '../../../entities/settings';
import { useFormatter, useTranslate } from '../../../shared/i18n';
import { useWakeLock } from '../../../shared/navigation';
import { useServices } from '../../../shared/services';
import { useReplaceStorage, useSetting } from '../../../shared/storage';
import { useConfirm, useProgressTask, useToast } from '../../../shared/ui';
import { backupLocales } from '../locales';
import type { Manifest } from '../model/backupFormat';
import type { BackupSource } from '../model/readBackup';
import { inspectBackup, restoreBackup } from '../model/restoreBackup';

interface Restore {
  startRestore: (source: BackupSource) => void;
  isPending: boolean;
  error: Error | null;
  clearError: () => void;
  progressDialog: ReactNode;
}

/** Checks the key, asks for confirmation, restores, and remounts the app on the restored data. */
export function useRestore(): Restore {
  const t = useTranslate(backupLocales);
  const { formatDate } = useFormatter();
  const services = useServices();
  const confirm = useConfirm();
  const { showToast } = useToast();
  const replaceStorage = useReplaceStorage();
  const [isSetUp] = useSetting(isSetUpSetting);
  const { runTask, progressDialog } = useProgressTask(t('restoring'), { showsPercentage: true });

  async function confirmRestore({ createdAt, includesProtectedData }: Manifest): Promise<boolean> {
    if (isSetUp) {
      const date = formatDate(createdAt, 'dayMonthYear');
      return confirm({
        title: t('replaceTitle'),
        message: t(includesProtectedData ? 'replaceMessage' : 'replacePartialMessage', { date }),
        confirmLabel: t('replace'),
        isDestructive: true,
      });
    }
    if (includesProtectedData) return true;
    return confirm({
      title: t('partialTitle'),
      message: t('partialBackup'),
      confirmLabel: t('restore'),
    });
  }

  const { mutate, isPending, error, reset } = useMutation({
    async mutationFn(source: BackupSource) {
      if (!(await confirmRestore(await inspectBackup(services, source)))) return;
      const storage = await runTask(async task => {
        // iOS keeps the keychain items of a deleted installation.
        if (!isSetUp) await services.secureStorage.deleteAllItems();
        return restoreBackup(services, source, task);
      });
      replaceStorage(storage);
      showToast({ message: t('restored') });
    },
    // The screen shows the failure, in place of the default toast.
    onError: noop,
  });

  useWakeLock(isPending);
  return { startRestore: mutate, isPending, error, clearError: reset, progressDialog };
}
