import { useState, type ReactNode } from 'react';
import { changePin } from '../../../entities/vault';
import { NewPinScreen, PinGate, PinPromptScreen } from '../../../features/unlock-vault';
import { useTranslate } from '../../../shared/i18n';
import { useAppNavigation } from '../../../shared/navigation';
import { useServices } from '../../../shared/services';
import { useAppStorage } from '../../../shared/storage';
import { useToast } from '../../../shared/ui';
import { vaultLocales } from '../locales';

function PinChangeSteps(): ReactNode {
  const t = useTranslate(vaultLocales);
  const services = useServices();
  const storage = useAppStorage();
  const navigation = useAppNavigation();
  const { showToast } = useToast();
  const [vaultKey, setVaultKey] = useState<Uint8Array | null>(null);
  if (vaultKey === null) return <PinPromptScreen title={t('changePin')} onVerified={setVaultKey} />;

  const savePin = async (pin: string): Promise<void> => {
    await changePin(services, storage, vaultKey, pin);
    navigation.goBack();
    showToast({ message: t('pinChanged') });
  };
  return <NewPinScreen title={t('changePin')} savePin={savePin} />;
}

export default function PinChangeScreen(): ReactNode {
  const t = useTranslate(vaultLocales);
  return (
    <PinGate title={t('title')}>
      <PinChangeSteps />
    </PinGate>
  );
}
