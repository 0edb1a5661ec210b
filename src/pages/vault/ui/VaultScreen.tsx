import { useState, type ReactNode } from 'react';
import { LockButton, VaultGate } from '../../../features/unlock-vault';
import { useTranslate } from '../../../shared/i18n';
import type { ScreenProps } from '../../../shared/navigation';
import { IconButton, SegmentedControl } from '../../../shared/ui';
import { DocumentListScreen, ImageGridScreen } from '../../../widgets/document-browser';
import { vaultLocales } from '../locales';

const TABS = {
  files: { Browser: DocumentListScreen, viewerRouteName: 'VaultFile' },
  images: { Browser: ImageGridScreen, viewerRouteName: 'VaultImage' },
} as const;

export default function VaultScreen({ navigation }: ScreenProps<'Vault'>): ReactNode {
  const t = useTranslate(vaultLocales);
  const [tabName, setTabName] = useState<keyof typeof TABS>('files');
  const { Browser, viewerRouteName } = TABS[tabName];
  return (
    <VaultGate title={t('title')}>
      <Browser
        title={t('title')}
        emptyMessage={t(`empty.${tabName}`)}
        actions={
          <>
            <IconButton
              icon="settings-cog"
              label={t('security')}
              onPress={() => navigation.navigate('VaultSettings')}
            />
            <LockButton />
          </>
        }
        subheader={
          <SegmentedControl
            role="tab"
            label={t('title')}
            values={['files', 'images']}
            selectedValue={tabName}
            getLabel={value => t(`tab.${value}`)}
            onChange={setTabName}
          />
        }
        getViewerRoute={({ id }) => ({ name: viewerRouteName, params: { documentId: id } })}
      />
    </VaultGate>
  );
}
