import type { Translation } from '../../../shared/i18n';
import type en from './en';

export default {
  decimalPoint: 'Separador decimal',
  clear: 'Limpar',
  backspace: 'Apagar',
  copied: 'Copiado: {{number}}',
  clipboardEmpty: 'Não há nada para colar.',
  clipboardTooLong: 'O texto copiado é longo demais.',
  ambiguousTitle: 'Qual é o número?',
  ambiguousMessage: '“{{text}}” indica números diferentes conforme o país.',
} satisfies Translation<typeof en>;
