import type { Translation } from '../../../shared/i18n';
import type en from './en';

export default {
  title: 'Bilder',
  empty: 'Bewahre hier Fotos getrennt von deiner Galerie auf.',
} satisfies Translation<typeof en>;
