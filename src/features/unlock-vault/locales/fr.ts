import type { Translation } from '../../../shared/i18n';
import type en from './en';

export default {
  enterPin: 'Saisissez votre PIN',
  choosePin: 'Choisissez un PIN à 6 chiffres',
  repeatPin: 'Confirmez le PIN',
  pinWarning:
    'Il verrouille Coffre, Fichiers et Images. Un PIN oublié ne peut pas être réinitialisé.',
  pinMismatch: 'Les deux PIN sont différents. Recommencez.',
  pinIncorrect: 'Ce PIN est incorrect.',
  working: 'Un instant…',
  throttled: 'Trop de tentatives',
  retryIn: 'Réessayez dans {{duration}}',
  digitCount: 'Chiffres saisis : {{entered}} sur {{total}}',
  deleteDigit: 'Effacer le dernier chiffre',
  lockNow: 'Verrouiller',
  offer: 'Protéger Fichiers et Images par un PIN ?',
  setPin: 'Créer un PIN',
  notNow: 'Plus tard',
  turnOn: 'Activer',
  usePin: 'Utiliser le PIN',
  biometricPrompt: 'Déverrouiller Coffre, Fichiers et Images',
  'biometric.face': 'Ouvrir avec le visage',
  'biometric.fingerprint': 'Ouvrir avec l’empreinte',
  'biometric.iris': 'Ouvrir avec l’iris',
  biometricDetail: 'Votre PIN fonctionne toujours.',
  biometricFailed: 'Le téléphone n’a pas pu vous reconnaître. Saisissez votre PIN.',
  biometricInvalidated:
    'Les empreintes ou visages de ce téléphone ont changé. Saisissez votre PIN.',
} satisfies Translation<typeof en>;
