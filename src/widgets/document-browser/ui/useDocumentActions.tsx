import { useState, type ReactNode } from 'react';
import {
  getDisplayName,
  useDeleteDocuments,
  useRenameDocument,
  type StoredDocument,
} from '../../../entities/document';
import { commonLocales, useTranslate } from '../../../shared/i18n';
import { removeExtension } from '../../../shared/lib';
import { NameSheet, useConfirm, type SheetAction } from '../../../shared/ui';
import { documentBrowserLocales } from '../locales';
import type { DocumentAction } from './ActionToolbar';
import { useDocumentDelivery } from './useDocumentDelivery';
import { useMoveAction } from './useMoveAction';

/** A tool's own entries in a document's menu. */
export type GetExtraActions = (document: StoredDocument) => SheetAction[];

interface DocumentActions {
  getActions: (documents: StoredDocument[], extraActions?: SheetAction[]) => DocumentAction[];
  shareDocuments: (documents: StoredDocument[]) => void;
  /** Render it anywhere in the screen. */
  actionDialog: ReactNode;
}

interface DocumentActionOptions {
  onRemoved: () => void;
  onRenamed?: () => void;
}

export function useDocumentActions({
  onRemoved,
  onRenamed,
}: DocumentActionOptions): DocumentActions {
  const t = useTranslate(documentBrowserLocales);
  const tCommon = useTranslate(commonLocales);
  const confirm = useConfirm();
  const [renamedDocument, setRenamedDocument] = useState<StoredDocument | null>(null);
  const { mutate: renameDocument } = useRenameDocument();
  const { mutate: deleteDocuments } = useDeleteDocuments(onRemoved);
  const { getMoveActions, moveDialog } = useMoveAction(onRemoved);
  const { shareDocuments, exportDocuments, deliveryDialog } = useDocumentDelivery();

  async function confirmDeletion(documents: StoredDocument[]): Promise<void> {
    const isConfirmed = await confirm({
      title:
        documents.length === 1
          ? t('deleteOneTitle', { name: getDisplayName(documents[0]) })
          : t('deleteManyTitle', { count: documents.length }),
      message: t('deleteMessage'),
      confirmLabel: tCommon('delete'),
      isDestructive: true,
    });
    if (isConfirmed) deleteDocuments(documents.map(({ id }) => id));
  }

  function getActions(
    documents: StoredDocument[],
    extraActions: SheetAction[] = [],
  ): DocumentAction[] {
    const renameAction: DocumentAction = {
      icon: 'pencil',
      label: tCommon('rename'),
      isSecondary: true,
      onPress: () => setRenamedDocument(documents[0]),
    };
    return [
      { icon: 'upload', label: tCommon('share'), onPress: () => shareDocuments(documents) },
      {
        icon: 'download',
        label: t('export'),
        isSecondary: true,
        onPress: () => exportDocuments(documents),
      },
      ...(documents.length === 1 ? [renameAction] : []),
      ...extraActions,
      ...getMoveActions(documents),
      {
        icon: 'trash',
        label: tCommon('delete'),
        isDestructive: true,
        onPress: () => confirmDeletion(documents),
      },
    ];
  }

  function submitName({ id, extension }: StoredDocument, typedName: string): void {
    const onSuccess = (): void => {
      setRenamedDocument(null);
      onRenamed?.();
    };
    renameDocument({ id, name: removeExtension(typedName, extension) }, { onSuccess });
  }

  const renameSheet = renamedDocument && (
    <NameSheet
      title={tCommon('rename')}
      initialName={renamedDocument.name}
      suffix={renamedDocument.extension}
      onSubmit={name => submitName(renamedDocument, name)}
      onClose={() => setRenamedDocument(null)}
    />
  );
  return { getActions, shareDocuments, actionDialog: renameSheet ?? moveDialog ?? deliveryDialog };
}
