import type { ReactNode } from 'react';
import { useTranslate } from '../../../shared/i18n';
import { DocumentListScreen } from '../../../widgets/document-browser';
import { filesLocales } from '../locales';
import { useFileActions } from './useFileActions';

export default function FilesScreen(): ReactNode {
  const t = useTranslate(filesLocales);
  return (
    <DocumentListScreen
      title={t('title')}
      emptyMessage={t('empty')}
      getViewerRoute={({ id }) => ({ name: 'FileViewer', params: { documentId: id } })}
      getExtraActions={useFileActions()}
    />
  );
}
