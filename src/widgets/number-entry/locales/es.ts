import type { Translation } from '../../../shared/i18n';
import type en from './en';

export default {
  decimalPoint: 'Separador decimal',
  clear: 'Borrar todo',
  backspace: 'Retroceso',
  copied: 'Copiado: {{number}}',
  clipboardEmpty: 'No hay nada que pegar.',
  clipboardTooLong: 'El texto copiado es demasiado largo.',
  ambiguousTitle: '¿Qué número es?',
  ambiguousMessage: '«{{text}}» es un número distinto según el país.',
} satisfies Translation<typeof en>;
