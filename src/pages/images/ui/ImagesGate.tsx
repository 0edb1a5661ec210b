import type { PropsWithChildren, ReactNode } from 'react';
import { PinGate } from '../../../features/unlock-vault';
import { useTranslate } from '../../../shared/i18n';
import { imagesLocales } from '../locales';

export function ImagesGate({ children }: PropsWithChildren): ReactNode {
  const t = useTranslate(imagesLocales);
  return (
    <PinGate title={t('title')} icon="photography-photo-image">
      {children}
    </PinGate>
  );
}
