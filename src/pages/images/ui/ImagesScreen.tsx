import type { ReactNode } from 'react';
import { LockButton, PinOffer } from '../../../features/unlock-vault';
import { useTranslate } from '../../../shared/i18n';
import { ImageGridScreen } from '../../../widgets/document-browser';
import { imagesLocales } from '../locales';
import { ImagesGate } from './ImagesGate';

export default function ImagesScreen(): ReactNode {
  const t = useTranslate(imagesLocales);
  return (
    <ImagesGate>
      <ImageGridScreen
        title={t('title')}
        emptyMessage={t('empty')}
        actions={<LockButton />}
        subheader={<PinOffer toolId="images" />}
        getViewerRoute={({ id }) => ({ name: 'ImageViewer', params: { documentId: id } })}
      />
    </ImagesGate>
  );
}
