import type { Translation } from '../../../shared/i18n';
import type en from './en';

export default {
  title: 'Artigos',
  empty: 'Salve uma página no navegador e adicione aqui para ler sem internet.',
  search: 'Buscar artigos',
  import: 'Importar artigos',
  articleCount_one: '{{count}} artigo',
  articleCount_other: '{{count}} artigos',
  readingTime: '{{minutes}} min',
  'failure.unsupported': 'Não é uma página da web salva (.html ou .mhtml). PDFs ficam em Livros.',
  'failure.noText': 'Não tem texto. Espere a página carregar e salve de novo.',
  'failure.tooLarge': 'É grande ou complexo demais. Uma página pode ter até {{size}}.',
} satisfies Translation<typeof en>;
