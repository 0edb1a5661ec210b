import { useCallback, useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { deleteInactiveGenerations } from '../../pages/backup';
import { NewerSchemaError } from '../../shared/database';
import { getErrorMessage, useTranslate } from '../../shared/i18n';
import { DiskFullError, useServices, type Services } from '../../shared/services';
import {
  AppStorageContext,
  DataStoreContext,
  deleteObsoleteMedia,
  deleteUncommittedMedia,
  getStorage,
  ReplaceStorageContext,
  type AppStorage,
} from '../../shared/storage';
import { ErrorScreen } from '../errors/ErrorScreen';
import { LoadingScreen } from '../LoadingScreen';
import { appLocales } from '../locales';

type StorageState =
  | { status: 'opening' }
  | { status: 'open'; storage: AppStorage }
  | { status: 'failed'; error: unknown };

async function prepareStorage(services: Services): Promise<AppStorage> {
  // A failed clean-up must not keep the user from their data. The next launch repeats it.
  await Promise.allSettled([services.fileSystem.clearTemporaryFiles()]);
  const storage = await getStorage(services);
  await Promise.allSettled([
    deleteInactiveGenerations(services),
    deleteObsoleteMedia(storage.mainStore),
    deleteUncommittedMedia(storage.mainStore),
  ]);
  return storage;
}

function StorageErrorScreen({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry: () => void;
}): ReactNode {
  const t = useTranslate(appLocales);
  const messageKey = error instanceof NewerSchemaError ? 'newerDataMessage' : 'storageMessage';
  const message = error instanceof DiskFullError ? getErrorMessage(error) : t(messageKey);
  return <ErrorScreen message={message} onRetry={onRetry} />;
}

export function StorageProvider({ children }: PropsWithChildren): ReactNode {
  const services = useServices();
  const [state, setState] = useState<StorageState>({ status: 'opening' });

  const openStorage = useCallback(() => {
    setState({ status: 'opening' });
    prepareStorage(services).then(
      storage => setState({ status: 'open', storage }),
      error => setState({ status: 'failed', error }),
    );
  }, [services]);
  useEffect(openStorage, [openStorage]);

  const replaceStorage = useCallback(
    (storage: AppStorage) => setState({ status: 'open', storage }),
    [],
  );

  if (state.status === 'opening') return <LoadingScreen />;
  if (state.status === 'failed') {
    return <StorageErrorScreen error={state.error} onRetry={openStorage} />;
  }
  return (
    <ReplaceStorageContext value={replaceStorage}>
      {/* The key discards every screen and cached query of the previous generation. */}
      <AppStorageContext key={state.storage.generation} value={state.storage}>
        <DataStoreContext value={state.storage.mainStore}>{children}</DataStoreContext>
      </AppStorageContext>
    </ReplaceStorageContext>
  );
}
