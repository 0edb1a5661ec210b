import type { Translation } from '../../../shared/i18n';
import type en from './en';

export default {
  title: 'Busca',
  searchEverything: 'Buscar no Holdall',
  hint: 'Encontre ferramentas, notas, contatos, arquivos, livros ou músicas.',
  tools: 'Ferramentas',
  showMore: 'Ver mais',
  showMoreOf: 'Ver mais de {{tool}}',
} satisfies Translation<typeof en>;
