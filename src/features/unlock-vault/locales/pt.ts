import type { Translation } from '../../../shared/i18n';
import type en from './en';

export default {
  enterPin: 'Digite seu PIN',
  choosePin: 'Escolha um PIN de 6 dígitos',
  repeatPin: 'Repita o PIN',
  pinWarning: 'Ele bloqueia Cofre, Arquivos e Imagens. Um PIN esquecido não pode ser redefinido.',
  pinMismatch: 'Os PINs são diferentes. Comece de novo.',
  pinIncorrect: 'PIN incorreto.',
  working: 'Um momento…',
  throttled: 'Tentativas demais',
  retryIn: 'Tente de novo em {{duration}}',
  digitCount: 'Dígitos inseridos: {{entered}} de {{total}}',
  deleteDigit: 'Apagar o último dígito',
  lockNow: 'Bloquear agora',
  offer: 'Proteger Arquivos e Imagens com um PIN?',
  setPin: 'Criar PIN',
  notNow: 'Agora não',
  turnOn: 'Ativar',
  usePin: 'Usar PIN',
  biometricPrompt: 'Desbloquear Cofre, Arquivos e Imagens',
  'biometric.face': 'Desbloquear com o rosto',
  'biometric.fingerprint': 'Desbloquear com a digital',
  'biometric.iris': 'Desbloquear com a íris',
  biometricDetail: 'Seu PIN continua funcionando.',
  biometricFailed: 'O celular não reconheceu você. Digite seu PIN.',
  biometricInvalidated: 'As digitais ou os rostos deste celular mudaram. Digite seu PIN.',
} satisfies Translation<typeof en>;
