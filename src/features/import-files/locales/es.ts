import type { Translation } from '../../../shared/i18n';
import type en from './en';

export default {
  importing: 'Importando',
  savedTo: 'Guardado en {{destination}}',
  failureTitle_one: 'No se importó {{count}} archivo',
  failureTitle_other: 'No se importaron {{count}} archivos',
  moreFailures: 'y {{count}} más',
  duplicate: 'Ya está aquí.',
  tooLarge: 'Es demasiado grande.',
  damagedImage: 'Está dañado o no es una imagen.',
  unreadable: 'No se pudo leer.',
} satisfies Translation<typeof en>;
