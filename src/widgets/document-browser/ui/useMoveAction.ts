import { useQueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import {
  DOCUMENTS_RESOURCE,
  UnsavedScanError,
  type StoredDocument,
} from '../../../entities/document';
import { useVaultSession } from '../../../entities/vault';
import { useRequestVault } from '../../../features/unlock-vault';
import { commonLocales, getErrorMessage, useTranslate } from '../../../shared/i18n';
import { CancellationError } from '../../../shared/lib';
import { useOpenRoute } from '../../../shared/navigation';
import {
  useAppStorage,
  useDataStore,
  useStoreMutation,
  type EncryptedStore,
} from '../../../shared/storage';
import { useProgressTask, useToast } from '../../../shared/ui';
import { documentBrowserLocales } from '../locales';
import { moveDocuments } from '../model/moveDocuments';
import type { DocumentAction } from './ActionToolbar';

const DESTINATIONS = {
  intoVault: {
    file: { toolId: 'vault', routeName: 'VaultFile' },
    image: { toolId: 'vault', routeName: 'VaultImage' },
  },
  outOfVault: {
    file: { toolId: 'files', routeName: 'FileViewer' },
    image: { toolId: 'images', routeName: 'ImageViewer' },
  },
} as const;

type Destination = (typeof DESTINATIONS)[keyof typeof DESTINATIONS]['file' | 'image'];

interface MoveRequest {
  vault: EncryptedStore;
  documents: StoredDocument[];
}

interface MoveAction {
  /** Empty in a layer, which exchanges nothing with other stores. */
  getMoveActions: (documents: StoredDocument[]) => DocumentAction[];
  moveDialog: ReactNode;
}

/** Moves documents of the main store into the Vault, and those of the Vault back out. */
export function useMoveAction(onMoved: () => void): MoveAction {
  const t = useTranslate(documentBrowserLocales);
  const tCommon = useTranslate(commonLocales);
  const { mainStore } = useAppStorage();
  const store = useDataStore();
  const isInVault = useVaultSession().vault === store;
  const requestVault = useRequestVault();
  const queryClient = useQueryClient();
  const openRoute = useOpenRoute();
  const { showToast } = useToast();
  const { runTask, progressDialog } = useProgressTask(t('moving'));
  const direction = isInVault ? 'outOfVault' : 'intoVault';

  function getDestination([{ kind }]: StoredDocument[]): Destination {
    return DESTINATIONS[direction][kind === 'image' ? 'image' : 'file'];
  }

  function reportSuccess({ vault, documents }: MoveRequest): void {
    const destinationStore = isInVault ? mainStore : vault;
    queryClient.invalidateQueries({ queryKey: [destinationStore.id, DOCUMENTS_RESOURCE] });
    onMoved();
    const { toolId, routeName } = getDestination(documents);
    const onPress = (): void =>
      openRoute({ name: routeName, params: { documentId: documents[0].id } });
    showToast({ message: t(`movedTo.${toolId}`), action: { label: tCommon('open'), onPress } });
  }

  function reportFailure(error: Error): void {
    if (error instanceof CancellationError) return;
    const message = error instanceof UnsavedScanError ? t('unsavedScan') : getErrorMessage(error);
    showToast({ message, tone: 'error' });
  }

  const move = useStoreMutation(
    [DOCUMENTS_RESOURCE],
    (_store, { vault, documents }: MoveRequest) => {
      const documentIds = documents.map(({ id }) => id);
      return runTask(task => moveDocuments({ mainStore, vault, direction }, documentIds, task));
    },
    { onSuccess: (_result, request) => reportSuccess(request), onError: reportFailure },
  );

  function getMoveActions(documents: StoredDocument[]): DocumentAction[] {
    if (!isInVault && store !== mainStore) return [];
    const { toolId } = getDestination(documents);
    return [
      {
        icon: isInVault ? 'unlock' : 'lock',
        label: t(`moveTo.${toolId}`),
        shortLabel: t(`moveToShort.${toolId}`),
        onPress: () => requestVault(vault => move.mutate({ vault, documents })),
      },
    ];
  }

  return { getMoveActions, moveDialog: progressDialog };
}
