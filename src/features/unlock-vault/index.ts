export { BackgroundCover } from './ui/BackgroundCover';
export { BiometricSwitchRow } from './ui/BiometricSwitchRow';
export { LockButton } from './ui/LockButton';
export { NewPinScreen } from './ui/NewPinScreen';
export { PinGate, VaultGate } from './ui/PinGate';
export { PinOffer } from './ui/PinOffer';
export { PinPromptScreen } from './ui/PinPromptScreen';
export { useRequestVault } from './ui/useRequestVault';
