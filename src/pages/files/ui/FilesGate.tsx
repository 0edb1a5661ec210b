import type { PropsWithChildren, ReactNode } from 'react';
import { PinGate } from '../../../features/unlock-vault';
import { useTranslate } from '../../../shared/i18n';
import { filesLocales } from '../locales';

export function FilesGate({ children }: PropsWithChildren): ReactNode {
  const t = useTranslate(filesLocales);
  return (
    <PinGate title={t('title')} icon="content-files-folder-open">
      {children}
    </PinGate>
  );
}
