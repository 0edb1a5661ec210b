import type { Translation } from '../../../shared/i18n';
import type en from './en';

export default {
  title: 'Camadas',
  heading: 'Camadas protegidas',
  introduction: 'Um espaço à parte para notas e arquivos, com uma chave que só você conhece.',
  key: 'Chave',
  keyPlaceholder: 'Mínimo {{length}} caracteres',
  keyTooShort: 'Use pelo menos {{length}} caracteres.',
  recoveryWarning: 'Uma chave perdida não pode ser recuperada. Maiúsculas e espaços contam.',
  'tab.notes': 'Notas',
  'tab.files': 'Arquivos',
  noFiles: 'Os arquivos daqui só abrem com a sua chave.',
  unsavedChanges: 'Ainda não foi salvo. Libere espaço antes de fechar o Holdall.',
  confirmTitle: 'Repita sua chave',
  confirmMessage:
    'Digite mais uma vez, para que um erro de digitação não tranque o que você adicionar.',
  keyMismatch:
    'Não é a chave com que você entrou. Se a primeira tinha um erro, volte e comece de novo.',
  continue: 'Continuar',
} satisfies Translation<typeof en>;
