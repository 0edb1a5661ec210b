import { useMutation } from '@tanstack/react-query';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslate } from '../../../shared/i18n';
import { useServices } from '../../../shared/services';
import { useAppStorage, useDataStore } from '../../../shared/storage';
import { Button, SecretField, Sheet, Text } from '../../../shared/ui';
import { layersLocales } from '../locales';
import { isLayerPassphrase } from '../model/layerStore';

function ConfirmationForm({ onConfirmed }: { onConfirmed: () => void }): ReactNode {
  const t = useTranslate(layersLocales);
  const { crypto } = useServices();
  const { mainStore } = useAppStorage();
  const layer = useDataStore();
  const [passphrase, setPassphrase] = useState('');
  const check = useMutation({
    mutationFn: () => isLayerPassphrase(crypto, mainStore.database, layer.id, passphrase),
  });

  function submitPassphrase(): void {
    check.mutate(undefined, {
      onSuccess(isMatch) {
        if (isMatch) onConfirmed();
      },
    });
  }

  return (
    <>
      <Text variant="small" color="secondaryText">
        {t('confirmMessage')}
      </Text>
      <SecretField
        label={t('key')}
        hasPrompt
        autoFocus
        enterKeyHint="done"
        value={passphrase}
        onChangeText={setPassphrase}
        onSubmitEditing={submitPassphrase}
        errorMessage={check.data === false ? t('keyMismatch') : undefined}
      />
      <Button label={t('continue')} isDisabled={check.isPending} onPress={submitPassphrase} />
    </>
  );
}

interface PassphraseConfirmation {
  /** Runs `action`, after the passphrase has been typed a second time if that is still required. */
  runConfirmed: (action: () => void) => void;
  confirmationSheet: ReactNode;
}

/** Asks before the first note or import begins, so that no content ever waits for the answer. */
export function usePassphraseConfirmation(isRequired: boolean): PassphraseConfirmation {
  const t = useTranslate(layersLocales);
  // A ref, because the first import's toast holds a `runConfirmed` from before the confirmation.
  const isConfirmed = useRef(!isRequired);
  const [request, setRequest] = useState<{ action: () => void } | null>(null);

  function completeRequest(): void {
    isConfirmed.current = true;
    setRequest(null);
    request?.action();
  }

  return {
    runConfirmed: action => (isConfirmed.current ? action() : setRequest({ action })),
    confirmationSheet: request && (
      <Sheet title={t('confirmTitle')} onClose={() => setRequest(null)}>
        <ConfirmationForm onConfirmed={completeRequest} />
      </Sheet>
    ),
  };
}
