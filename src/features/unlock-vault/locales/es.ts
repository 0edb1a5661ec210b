import type { Translation } from '../../../shared/i18n';
import type en from './en';

export default {
  enterPin: 'Escribe tu PIN',
  choosePin: 'Elige un PIN nuevo de 6 dígitos',
  repeatPin: 'Repite el PIN',
  pinWarning: 'Bloquea Bóveda, Archivos e Imágenes. Un PIN olvidado no se puede restablecer.',
  pinMismatch: 'Los PIN no coinciden. Empieza de nuevo.',
  pinIncorrect: 'El PIN no es correcto.',
  working: 'Un momento…',
  throttled: 'Demasiados intentos',
  retryIn: 'Reinténtalo en {{duration}}',
  digitCount: 'Dígitos escritos: {{entered}} de {{total}}',
  deleteDigit: 'Borrar el último dígito',
  lockNow: 'Bloquear ahora',
  offer: '¿Proteger Archivos e Imágenes con un PIN?',
  setPin: 'Crear un PIN',
  notNow: 'Ahora no',
  turnOn: 'Activar',
  usePin: 'Usar PIN',
  biometricPrompt: 'Desbloquear Bóveda, Archivos e Imágenes',
  'biometric.face': 'Desbloquear con la cara',
  'biometric.fingerprint': 'Desbloquear con huella',
  'biometric.iris': 'Desbloquear con el iris',
  biometricDetail: 'Tu PIN seguirá funcionando.',
  biometricFailed: 'El teléfono no te reconoció. Escribe tu PIN.',
  biometricInvalidated: 'Cambiaron las huellas o caras de este teléfono. Escribe tu PIN.',
} satisfies Translation<typeof en>;
