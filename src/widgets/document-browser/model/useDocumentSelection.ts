import { useState } from 'react';
import type { StoredDocument } from '../../../entities/document';
import { useBackHandler } from '../../../shared/ui';

export interface DocumentSelection {
  selectedDocuments: StoredDocument[];
  /** True while at least one document is selected. */
  isSelecting: boolean;
  isSelected: (document: StoredDocument) => boolean;
  toggleDocument: (document: StoredDocument) => void;
  selectDocuments: (documents: StoredDocument[]) => void;
  clearSelection: () => void;
}

export function useDocumentSelection(): DocumentSelection {
  const [selectedDocuments, selectDocuments] = useState<StoredDocument[]>([]);
  const isSelecting = selectedDocuments.length > 0;
  const isSelected = (document: StoredDocument): boolean =>
    selectedDocuments.some(({ id }) => id === document.id);
  const clearSelection = (): void => selectDocuments([]);
  useBackHandler(isSelecting, clearSelection);

  function toggleDocument(document: StoredDocument): void {
    const otherDocuments = selectedDocuments.filter(({ id }) => id !== document.id);
    selectDocuments(isSelected(document) ? otherDocuments : [...otherDocuments, document]);
  }

  return {
    selectedDocuments,
    isSelecting,
    isSelected,
    toggleDocument,
    selectDocuments,
    clearSelection,
  };
}
