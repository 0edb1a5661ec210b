import type { BiometricKeyStore, BiometricKind } from '../../src/shared/services';

export class MemoryBiometricKeyStore implements BiometricKeyStore {
  /** Null is a phone without biometrics. */
  kind: BiometricKind | null = null;
  /** How the next prompts end. */
  promptOutcome: 'match' | 'dismiss' | 'lockout' = 'match';
  private key: Uint8Array | null = null;

  async getBiometricKind(): Promise<BiometricKind | null> {
    return this.kind;
  }

  async saveKey(key: Uint8Array): Promise<boolean> {
    if (this.promptOutcome === 'dismiss') return false;
    this.key = Uint8Array.from(key);
    return true;
  }

  async readKey(): ReturnType<BiometricKeyStore['readKey']> {
    if (this.key === null) return 'invalidated';
    if (this.promptOutcome === 'lockout') throw new Error('promptOutcome is "lockout"');
    return this.promptOutcome === 'dismiss' ? 'cancelled' : this.key.slice();
  }

  /** Also stands for the enrolment of a new fingerprint, which invalidates the key. */
  async deleteKey(): Promise<void> {
    this.key = null;
  }
}
