import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { usePlayHaptic } from '../../../shared/ui';

interface ErrorMessageState {
  errorMessage: string | undefined;
  /** Also announces the message, because the user's attention is on the keypad. */
  showError: (message: string) => void;
  clearError: () => void;
}

export function useErrorMessage(): ErrorMessageState {
  const playHaptic = usePlayHaptic();
  const [errorMessage, setErrorMessage] = useState<string>();
  return {
    errorMessage,
    showError(message) {
      setErrorMessage(message);
      playHaptic('warning');
      AccessibilityInfo.announceForAccessibility(message);
    },
    clearError: () => setErrorMessage(undefined),
  };
}
