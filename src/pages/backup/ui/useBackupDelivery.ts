import { usePreventRemove } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { lastBackupSetting } from '../../../entities/settings';
import { commonLocales, useTranslate } from '../../../shared/i18n';
import { useAppNavigation, useWakeLock } from '../../../shared/navigation';
import { useServices } from '../../../shared/services';
import { useSetting } from '../../../shared/storage';
import { useConfirm } from '../../../shared/ui';
import { backupLocales } from '../locales';
import { discardBackupFile } from '../model/backupFiles';
import type { CreatedBackup } from './useBackupCreation';

type DeliveryMethod = 'share' | 'export';

interface BackupDelivery {
  deliverBackup: (method: DeliveryMethod) => void;
  isPending: boolean;
  isDelivered: boolean;
}

/** A backup counts as made only once it has left the app. Leaving before that asks first. */
export function useBackupDelivery({ file, summary }: CreatedBackup): BackupDelivery {
  const t = useTranslate(backupLocales);
  const tCommon = useTranslate(commonLocales);
  const { filePicker, fileSystem, sharing } = useServices();
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const [, setLastBackup] = useSetting(lastBackupSetting);
  const [isDelivered, setIsDelivered] = useState(false);
  const hasOpenedShareSheet = useRef(false);

  const { mutate: deliverBackup, isPending } = useMutation({
    mutationFn(method: DeliveryMethod) {
      if (method === 'export') return filePicker.exportFiles([file.path]);
      hasOpenedShareSheet.current = true;
      return sharing.shareFiles([file.path]);
    },
    onSuccess(isAccepted) {
      if (!isAccepted) return;
      setIsDelivered(true);
      setLastBackup(summary);
    },
  });

  useWakeLock(isPending);
  useEffect(
    () => () => {
      // The receiving app may still be reading a shared file, so that one stays until the next launch.
      if (!hasOpenedShareSheet.current) discardBackupFile(fileSystem, file);
    },
    [file, fileSystem],
  );
  usePreventRemove(!isDelivered, async ({ data }) => {
    const isConfirmed = await confirm({
      title: t('leaveTitle'),
      message: t('leaveMessage'),
      confirmLabel: tCommon('discard'),
      isDestructive: true,
    });
    if (isConfirmed) navigation.dispatch(data.action);
  });

  return { deliverBackup, isPending, isDelivered };
}
