import { useMutation } from '@tanstack/react-query';
import noop from 'lodash-es/noop';
import { useEffect, useRef, useState } from 'react';
import { useWakeLock } from '../../../shared/navigation';
import { useServices } from '../../../shared/services';
import { discardBackupFile, importBackupFile } from '../model/backupFiles';
import type { BackupFile } from '../model/backupFormat';

interface BackupPicker {
  file: BackupFile | null;
  pickFile: () => void;
  isImporting: boolean;
  error: Error | null;
}

/** Opens the file picker on mount, and deletes each imported copy once it is no longer shown. */
export function useBackupPicker(): BackupPicker {
  const { filePicker, fileSystem } = useServices();
  const [file, setFile] = useState<BackupFile | null>(null);
  const [isImporting, setIsImporting] = useState(false);
  const isMounted = useRef(false);

  const { mutate: pickFile, error } = useMutation({
    async mutationFn() {
      const pickedFile = (await filePicker.pickFiles({ allowsMultiple: false })).at(0);
      if (!pickedFile) return;
      setFile(null);
      setIsImporting(true);
      const importedFile = await importBackupFile(fileSystem, pickedFile);
      // A native copy cannot be cancelled, so it may outlast the screen.
      if (isMounted.current) setFile(importedFile);
      else await discardBackupFile(fileSystem, importedFile);
    },
    // The screen shows the failure, in place of the default toast.
    onError: noop,
    onSettled: () => setIsImporting(false),
  });

  useWakeLock(isImporting);
  useEffect(() => {
    isMounted.current = true;
    pickFile();
    return () => {
      isMounted.current = false;
    };
  }, [pickFile]);
  useEffect(
    () => () => {
      if (file) discardBackupFile(fileSystem, file);
    },
    [file, fileSystem],
  );

  return {
    file,
    pickFile: () => pickFile(),
    isImporting,
    error,
  };
}
