import type { RussianTranslation } from '../../../shared/i18n';
import type en from './en';

export default {
  enterPin: 'Введите PIN-код',
  choosePin: 'Придумайте PIN-код из 6 цифр',
  repeatPin: 'Повторите PIN-код',
  pinWarning: 'Он закрывает «Сейф», «Файлы» и «Фото». Забытый PIN-код нельзя сбросить.',
  pinMismatch: 'PIN-коды не совпали. Начните заново.',
  pinIncorrect: 'Неверный PIN-код.',
  working: 'Секунду…',
  throttled: 'Слишком много попыток',
  retryIn: 'Повторите через {{duration}}',
  digitCount: 'Введено цифр: {{entered}} из {{total}}',
  deleteDigit: 'Удалить последнюю цифру',
  lockNow: 'Заблокировать',
  offer: 'Защитить «Файлы» и «Фото» PIN-кодом?',
  setPin: 'Задать PIN-код',
  notNow: 'Не сейчас',
  turnOn: 'Включить',
  usePin: 'Ввести PIN-код',
  biometricPrompt: 'Открыть «Сейф», «Файлы» и «Фото»',
  'biometric.face': 'Вход по лицу',
  'biometric.fingerprint': 'Вход по отпечатку',
  'biometric.iris': 'Вход по радужке',
  biometricDetail: 'PIN-код тоже будет работать.',
  biometricFailed: 'Телефон вас не узнал. Введите PIN-код.',
  biometricInvalidated: 'Отпечатки или лица на телефоне изменились. Введите PIN-код.',
} satisfies RussianTranslation<typeof en>;
