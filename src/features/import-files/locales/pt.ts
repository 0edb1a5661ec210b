import type { Translation } from '../../../shared/i18n';
import type en from './en';

export default {
  importing: 'Importando',
  savedTo: 'Salvo em {{destination}}',
  failureTitle_one: '{{count}} arquivo não foi importado',
  failureTitle_other: '{{count}} arquivos não foram importados',
  moreFailures: 'e mais {{count}}',
  duplicate: 'Já está aqui.',
  tooLarge: 'É grande demais.',
  damagedImage: 'Está danificado ou não é uma imagem.',
  unreadable: 'Não foi possível lê-lo.',
} satisfies Translation<typeof en>;
