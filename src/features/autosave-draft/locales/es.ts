import type { Translation } from '../../../shared/i18n';
import type en from './en';

export default {
  savesWhileTyping: 'Se guarda al escribir',
  savedAt: 'Guardado · {{time}}',
  notSaved: 'Sin guardar',
  saveFailed: 'No se pudieron guardar tus últimos cambios.',
  tooLong:
    'Es demasiado largo para guardarlo. El límite es de {{limit}} caracteres, formato incluido.',
} satisfies Translation<typeof en>;
