export type BiometricKind = 'face' | 'fingerprint' | 'iris';

/** The text of the system's prompt. */
export interface BiometricPrompt {
  title: string;
  cancelLabel: string;
}

/** One device-only keychain item that is released after a biometric check. */
export interface BiometricKeyStore {
  /** Null if the phone has no strong biometric sensor, or nothing is enrolled. */
  getBiometricKind(): Promise<BiometricKind | null>;
  /** Android prompts here too. Resolves with false if the user dismisses the prompt. */
  saveKey(key: Uint8Array, prompt: BiometricPrompt): Promise<boolean>;
  /**
   * 'invalidated' means that the item is permanently gone, as after a change of enrolment.
   * Temporary failures, such as a sensor lockout, reject.
   */
  readKey(prompt: BiometricPrompt): Promise<Uint8Array | 'cancelled' | 'invalidated'>;
  deleteKey(): Promise<void>;
}
