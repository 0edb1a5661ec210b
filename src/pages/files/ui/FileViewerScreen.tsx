import type { ReactNode } from 'react';
import { useTranslate } from '../../../shared/i18n';
import type { ScreenProps } from '../../../shared/navigation';
import { DocumentViewerScreen } from '../../../widgets/document-browser';
import { filesLocales } from '../locales';
import { FilesGate } from './FilesGate';
import { useFileActions } from './useFileActions';

export default function FileViewerScreen({ route }: ScreenProps<'FileViewer'>): ReactNode {
  const t = useTranslate(filesLocales);
  return (
    <FilesGate>
      <DocumentViewerScreen
        title={t('title')}
        documentId={route.params.documentId}
        getExtraActions={useFileActions()}
      />
    </FilesGate>
  );
}
