import type { Translation } from '../../../shared/i18n';
import type en from './en';

export default {
  enterPin: 'Gib deine PIN ein',
  choosePin: 'Wähle eine neue 6-stellige PIN',
  repeatPin: 'Wiederhole die PIN',
  pinWarning:
    'Sie sperrt Tresor, Dateien und Bilder. Eine vergessene PIN lässt sich nicht zurücksetzen.',
  pinMismatch: 'Die PINs waren verschieden. Beginne von vorn.',
  pinIncorrect: 'Die PIN ist falsch.',
  working: 'Einen Moment…',
  throttled: 'Zu viele Versuche',
  retryIn: 'Nächster Versuch in {{duration}}',
  digitCount: 'Eingegebene Ziffern: {{entered}} von {{total}}',
  deleteDigit: 'Letzte Ziffer löschen',
  lockNow: 'Jetzt sperren',
  offer: 'Dateien und Bilder mit einer PIN schützen?',
  setPin: 'PIN festlegen',
  notNow: 'Später',
  turnOn: 'Einschalten',
  usePin: 'PIN verwenden',
  biometricPrompt: 'Tresor, Dateien und Bilder entsperren',
  'biometric.face': 'Mit Gesicht entsperren',
  'biometric.fingerprint': 'Mit Finger entsperren',
  'biometric.iris': 'Mit Iris entsperren',
  biometricDetail: 'Deine PIN funktioniert weiterhin.',
  biometricFailed: 'Das Handy hat dich nicht erkannt. Gib deine PIN ein.',
  biometricInvalidated:
    'Fingerabdrücke oder Gesichter auf dem Handy wurden geändert. Gib deine PIN ein.',
} satisfies Translation<typeof en>;
