import type { ReactNode } from 'react';
import { useTranslate } from '../../../shared/i18n';
import type { ScreenProps } from '../../../shared/navigation';
import { ImageViewerScreen } from '../../../widgets/document-browser';
import { imagesLocales } from '../locales';
import { ImagesGate } from './ImagesGate';

export default function ImageScreen({ route }: ScreenProps<'ImageViewer'>): ReactNode {
  const t = useTranslate(imagesLocales);
  const { documentId } = route.params;
  return (
    <ImagesGate>
      <ImageViewerScreen key={documentId} title={t('title')} documentId={documentId} />
    </ImagesGate>
  );
}
