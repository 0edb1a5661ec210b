import { usePreventRemove } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import noop from 'lodash-es/noop';
import { useState, type ReactNode } from 'react';
import { readCardSecretKey } from '../../../entities/letter-card';
import type { BackupSummary } from '../../../entities/settings';
import { hasVaultPin } from '../../../entities/vault';
import { useTranslate } from '../../../shared/i18n';
import { useWakeLock } from '../../../shared/navigation';
import { useServices } from '../../../shared/services';
import { useAppStorage } from '../../../shared/storage';
import { useConfirm, useProgressTask } from '../../../shared/ui';
import { backupLocales } from '../locales';
import { createBackupFile } from '../model/backupFiles';
import type { BackupFile } from '../model/backupFormat';
import type { BackupOptions } from '../model/writeBackup';
import { useFailureMessage } from './useFailureMessage';

export interface CreatedBackup {
  file: BackupFile;
  summary: BackupSummary;
}

interface BackupCreation {
  /** Creates the backup, or sets `needsPin` if there is a PIN to ask for first. */
  submitPassphrase: (passphrase: string) => void;
  needsPin: boolean;
  finishPinPrompt: (outcome: 'verified' | 'skipped') => void;
  backup: CreatedBackup | undefined;
  isPending: boolean;
  failureMessage: string | undefined;
  progressDialog: ReactNode;
}

/** The PIN is the last step, so that a screen that is left open holds no permission to back up. */
export function useBackupCreation(): BackupCreation {
  const t = useTranslate(backupLocales);
  const services = useServices();
  const { generation, mainStore } = useAppStorage();
  const confirm = useConfirm();
  const [pendingPassphrase, setPendingPassphrase] = useState<string | null>(null);
  const [phase, setPhase] = useState<'sealing' | 'checking'>('sealing');
  const { runTask, progressDialog } = useProgressTask(t(phase), { showsPercentage: true });

  function confirmCardOmission(): Promise<boolean> {
    return confirm({
      title: t('skipCardTitle'),
      message: t('skipCardMessage'),
      confirmLabel: t('leaveOut'),
    });
  }

  const creation = useMutation({
    async mutationFn({ passphrase, includesProtectedData }: Omit<BackupOptions, 'createdAt'>) {
      const [keyResult] = await Promise.allSettled([
        readCardSecretKey(services.secureStorage, generation),
      ]);
      const omitsCardKey = keyResult.status === 'rejected';
      if (omitsCardKey && !(await confirmCardOmission())) return undefined;

      const summary = { createdAt: services.clock.getTime(), includesProtectedData };
      const options = { ...summary, passphrase, omitsCardKey };
      const onVerificationStart = (): void => setPhase('checking');
      setPhase('sealing');
      const file = await runTask(task =>
        createBackupFile(services, options, { ...task, onVerificationStart }),
      );
      return { file, summary };
    },
    // The screen shows the failure, in place of the default toast.
    onError: noop,
  });

  const submission = useMutation({
    async mutationFn(passphrase: string) {
      if (await hasVaultPin(mainStore.database)) setPendingPassphrase(passphrase);
      else creation.mutate({ passphrase, includesProtectedData: true });
    },
  });

  useWakeLock(creation.isPending);
  usePreventRemove(pendingPassphrase !== null, () => setPendingPassphrase(null));

  return {
    submitPassphrase: submission.mutate,
    needsPin: pendingPassphrase !== null,
    finishPinPrompt(outcome) {
      if (pendingPassphrase === null) return;
      setPendingPassphrase(null);
      const includesProtectedData = outcome === 'verified';
      creation.mutate({ passphrase: pendingPassphrase, includesProtectedData });
    },
    backup: creation.data,
    isPending: submission.isPending || creation.isPending,
    failureMessage: useFailureMessage('backup', creation.error),
    progressDialog,
  };
}
