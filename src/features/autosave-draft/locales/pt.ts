import type { Translation } from '../../../shared/i18n';
import type en from './en';

export default {
  savesWhileTyping: 'Salvo ao digitar',
  savedAt: 'Salvo · {{time}}',
  notSaved: 'Não salvo',
  saveFailed: 'Não foi possível salvar suas últimas alterações.',
  tooLong: 'Longo demais para salvar. O limite é de {{limit}} caracteres, incluindo a formatação.',
} satisfies Translation<typeof en>;
