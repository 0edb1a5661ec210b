import type { Translation } from '../../../shared/i18n';
import type en from './en';

export default {
  title: 'Livros',
  empty: 'Adicione livros em EPUB ou PDF e leia em qualquer lugar.',
  search: 'Buscar título ou autor',
  import: 'Importar livros',
  bookCount_one: '{{count}} livro',
  bookCount_other: '{{count}} livros',
  'failure.unsupported': 'Não é EPUB nem PDF.',
  'failure.damaged': 'Está danificado. Tente baixá-lo de novo.',
  'failure.drm':
    'Tem proteção contra cópia (DRM) e só abre no app da loja ou biblioteca de origem.',
  'failure.unpacksTooLarge':
    'Descompactado, passa do limite do Holdall: {{bookSize}} por livro ou {{chapterSize}} por capítulo.',
  'failure.unsafePath': 'Não é seguro abri-lo, pois aponta para arquivos fora do livro.',
  'failure.tooLarge': 'Tem mais de {{size}}.',
} satisfies Translation<typeof en>;
