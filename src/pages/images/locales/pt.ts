import type { Translation } from '../../../shared/i18n';
import type en from './en';

export default {
  title: 'Imagens',
  empty: 'Guarde fotos aqui, fora da sua galeria.',
} satisfies Translation<typeof en>;
