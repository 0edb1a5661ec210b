import type { ReactNode } from 'react';
import { VaultGate } from '../../../features/unlock-vault';
import { useTranslate } from '../../../shared/i18n';
import type { ScreenProps } from '../../../shared/navigation';
import { DocumentViewerScreen } from '../../../widgets/document-browser';
import { vaultLocales } from '../locales';

export default function VaultFileScreen({ route }: ScreenProps<'VaultFile'>): ReactNode {
  const title = useTranslate(vaultLocales)('title');
  return (
    <VaultGate title={title}>
      <DocumentViewerScreen title={title} documentId={route.params.documentId} />
    </VaultGate>
  );
}
