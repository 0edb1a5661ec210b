import { useMemo, useState } from 'react';
import type { StoredDocument } from '../../../entities/document';
import { useBackHandler } from '../../../shared/ui';

interface SelectableItemProps {
  role: 'checkbox' | 'button';
  'aria-checked': boolean | undefined;
  onPress: () => void;
  onLongPress: () => void;
}

export interface DocumentSelection {
  selectedDocuments: StoredDocument[];
  /** True from `startSelection` or the first toggle, until the last document is deselected. */
  isSelecting: boolean;
  isSelected: (document: StoredDocument) => boolean;
  /** For a row or tile that calls `onOpen`, or toggles `document` while selecting. */
  getItemProps: (document: StoredDocument, onOpen: () => void) => SelectableItemProps;
  startSelection: () => void;
  toggleDocument: (document: StoredDocument) => void;
  selectDocuments: (documents: StoredDocument[]) => void;
  clearSelection: () => void;
}

function buildSelection(
  selection: StoredDocument[] | null,
  setSelection: (documents: StoredDocument[] | null) => void,
): DocumentSelection {
  const selectedDocuments = selection ?? [];
  const isSelecting = selection !== null;
  const isSelected = (document: StoredDocument): boolean =>
    selectedDocuments.some(({ id }) => id === document.id);
  const clearSelection = (): void => setSelection(null);

  function toggleDocument(document: StoredDocument): void {
    const otherDocuments = selectedDocuments.filter(({ id }) => id !== document.id);
    const documents = isSelected(document) ? otherDocuments : [...otherDocuments, document];
    setSelection(documents.length > 0 ? documents : null);
  }

  function getItemProps(document: StoredDocument, onOpen: () => void): SelectableItemProps {
    return {
      role: isSelecting ? 'checkbox' : 'button',
      'aria-checked': isSelecting ? isSelected(document) : undefined,
      onPress: isSelecting ? () => toggleDocument(document) : onOpen,
      onLongPress: () => toggleDocument(document),
    };
  }

  return {
    selectedDocuments,
    isSelecting,
    isSelected,
    getItemProps,
    startSelection: () => setSelection([]),
    toggleDocument,
    selectDocuments: setSelection,
    clearSelection,
  };
}

/** The result changes only with the selection, so that memoised rows skip other renders. */
export function useDocumentSelection(): DocumentSelection {
  const [documents, setDocuments] = useState<StoredDocument[] | null>(null);
  const selection = useMemo(() => buildSelection(documents, setDocuments), [documents]);
  useBackHandler(selection.isSelecting, selection.clearSelection);
  return selection;
}
