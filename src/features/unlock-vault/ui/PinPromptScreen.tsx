import type { ReactNode } from 'react';
import { PinEntryScreen, type PinScreenProps } from './PinEntryScreen';
import { usePinCheck } from './usePinCheck';

interface PinPromptScreenProps extends PinScreenProps {
  onVerified: (vaultKey: Uint8Array) => void;
}

/** Asks for the PIN before a sensitive action. It unlocks nothing, and accepts no biometrics. */
export function PinPromptScreen({ onVerified, ...screenProps }: PinPromptScreenProps): ReactNode {
  const { entryProps } = usePinCheck(async getKey => {
    const key = await getKey();
    if (key) onVerified(key);
  });
  return <PinEntryScreen {...screenProps} {...entryProps} />;
}
