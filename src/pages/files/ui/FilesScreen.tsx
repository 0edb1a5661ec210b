import type { ReactNode } from 'react';
import { LockButton, PinOffer } from '../../../features/unlock-vault';
import { useTranslate } from '../../../shared/i18n';
import { DocumentListScreen } from '../../../widgets/document-browser';
import { filesLocales } from '../locales';
import { FilesGate } from './FilesGate';
import { useFileActions } from './useFileActions';

export default function FilesScreen(): ReactNode {
  const t = useTranslate(filesLocales);
  return (
    <FilesGate>
      <DocumentListScreen
        title={t('title')}
        emptyMessage={t('empty')}
        actions={<LockButton />}
        subheader={<PinOffer toolId="files" />}
        getViewerRoute={({ id }) => ({ name: 'FileViewer', params: { documentId: id } })}
        getExtraActions={useFileActions()}
      />
    </FilesGate>
  );
}
