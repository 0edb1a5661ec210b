import type { ReactNode } from 'react';
import { VaultGate } from '../../../features/unlock-vault';
import { useTranslate } from '../../../shared/i18n';
import type { ScreenProps } from '../../../shared/navigation';
import { ImageViewerScreen } from '../../../widgets/document-browser';
import { vaultLocales } from '../locales';

export default function VaultImageScreen({ route }: ScreenProps<'VaultImage'>): ReactNode {
  const title = useTranslate(vaultLocales)('title');
  const { documentId } = route.params;
  return (
    <VaultGate title={title}>
      <ImageViewerScreen key={documentId} title={title} documentId={documentId} />
    </VaultGate>
  );
}
