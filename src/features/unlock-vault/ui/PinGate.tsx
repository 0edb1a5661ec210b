import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { useIsPinLocked, useVaultSession } from '../../../entities/vault';
import { DataStoreContext } from '../../../shared/storage';
import { BackgroundCover } from './BackgroundCover';
import type { PinScreenProps } from './PinEntryScreen';
import { PinSetupScreen } from './PinSetupScreen';
import { UnlockScreen } from './UnlockScreen';

type GateProps = PropsWithChildren<PinScreenProps>;

/** While locked, unmounts `children`, with their dialogs and queries, and asks for the PIN. */
export function PinGate({
  isEnabled = true,
  children,
  ...screenProps
}: GateProps & { isEnabled?: boolean }): ReactNode {
  const { hasPin } = useVaultSession();
  const isLocked = useIsPinLocked() && isEnabled;
  // After "Lock now", an automatic face check would unlock again at once.
  const [wasUnlocked, setWasUnlocked] = useState(!isLocked);
  if (!isLocked && !wasUnlocked) setWasUnlocked(true);

  if (isLocked) return <UnlockScreen {...screenProps} promptsForBiometrics={!wasUnlocked} />;
  return <BackgroundCover isEnabled={isEnabled && hasPin}>{children}</BackgroundCover>;
}

/** Like `PinGate`, but also requires that a PIN is set, and makes the Vault the current store. */
export function VaultGate({ children, ...screenProps }: GateProps): ReactNode {
  const { hasPin, vault } = useVaultSession();
  if (!hasPin) return <PinSetupScreen {...screenProps} />;
  return (
    <PinGate {...screenProps}>
      <DataStoreContext value={vault}>{children}</DataStoreContext>
    </PinGate>
  );
}
