import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { getErrorMessage, useTranslate } from '../../../shared/i18n';
import { useBackHandler } from '../../../shared/ui';
import { unlockVaultLocales } from '../locales';
import { PinEntryScreen, type PinScreenProps } from './PinEntryScreen';
import { useErrorMessage } from './useErrorMessage';

interface NewPinScreenProps extends PinScreenProps {
  savePin: (pin: string) => Promise<void>;
}

/** Asks for a new PIN twice. Back returns from the second entry to the first. */
export function NewPinScreen({ savePin, ...screenProps }: NewPinScreenProps): ReactNode {
  const t = useTranslate(unlockVaultLocales);
  const [firstPin, setFirstPin] = useState<string | null>(null);
  const { errorMessage, showError, clearError } = useErrorMessage();
  const save = useMutation({
    mutationFn: savePin,
    onError: error => showError(getErrorMessage(error)),
  });
  const isRepeating = firstPin !== null;
  const restartEntry = (): void => setFirstPin(null);
  useBackHandler(isRepeating, restartEntry);

  function submitPin(pin: string): void {
    clearError();
    if (!isRepeating) {
      setFirstPin(pin);
    } else if (pin === firstPin) {
      save.mutate(pin);
    } else {
      restartEntry();
      showError(t('pinMismatch'));
    }
  }

  return (
    <PinEntryScreen
      {...screenProps}
      prompt={t(isRepeating ? 'repeatPin' : 'choosePin')}
      hint={t('pinWarning')}
      errorMessage={errorMessage}
      isBusy={save.isPending}
      onSubmit={submitPin}
      onBack={isRepeating ? restartEntry : undefined}
    />
  );
}
