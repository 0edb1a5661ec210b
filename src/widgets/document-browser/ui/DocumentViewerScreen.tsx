import { useState, type ReactNode } from 'react';
import {
  getDisplayName,
  getDocumentFormat,
  useDocument,
  type StoredDocument,
} from '../../../entities/document';
import { commonLocales, useTranslate } from '../../../shared/i18n';
import { useAppNavigation } from '../../../shared/navigation';
import {
  ActionSheet,
  Button,
  IconButton,
  MessageState,
  QueryScreen,
  Screen,
  ZoomableImage,
} from '../../../shared/ui';
import { documentBrowserLocales } from '../locales';
import { PdfContent } from './PdfContent';
import { useDocumentActions, type GetExtraActions } from './useDocumentActions';

interface DocumentViewerProps {
  document: StoredDocument;
  getExtraActions?: GetExtraActions;
}

function DocumentViewer({ document, getExtraActions }: DocumentViewerProps): ReactNode {
  const t = useTranslate(documentBrowserLocales);
  const tCommon = useTranslate(commonLocales);
  const navigation = useAppNavigation();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const { getActions, shareDocuments, actionDialog } = useDocumentActions({
    onRemoved: () => navigation.goBack(),
  });
  const name = getDisplayName(document);
  const format = getDocumentFormat(document.extension);
  const shareDocument = (): void => shareDocuments([document]);

  return (
    <Screen
      title={name}
      isUserTitle
      layout="fullBleed"
      actions={
        <>
          <IconButton icon="upload" label={tCommon('share')} onPress={shareDocument} />
          <IconButton
            icon="more-vertical"
            label={tCommon('more')}
            onPress={() => setIsMenuOpen(true)}
          />
        </>
      }
    >
      {format === 'pdf' && <PdfContent key={document.path} document={document} />}
      {format === 'image' && <ZoomableImage path={document.path} label={name} />}
      {format === 'other' && (
        <MessageState icon="content-files-note" message={t('noPreview')}>
          <Button label={t('openElsewhere')} onPress={shareDocument} />
        </MessageState>
      )}
      {isMenuOpen && (
        <ActionSheet
          title={name}
          isUserTitle
          actions={getActions([document], getExtraActions?.(document))}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
      {actionDialog}
    </Screen>
  );
}

interface DocumentViewerScreenProps extends Omit<DocumentViewerProps, 'document'> {
  /** The tool's name, shown until the document has loaded. */
  title: string;
  documentId: string;
}

export function DocumentViewerScreen({
  title,
  documentId,
  getExtraActions,
}: DocumentViewerScreenProps): ReactNode {
  return (
    <QueryScreen title={title} query={useDocument(documentId)}>
      {document => <DocumentViewer document={document} getExtraActions={getExtraActions} />}
    </QueryScreen>
  );
}
