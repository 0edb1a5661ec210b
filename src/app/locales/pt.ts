import type { Translation } from '../../shared/i18n';
import type en from './en';

export default {
  home: 'Início',
  agenda: 'Agenda',
  settings: 'Ajustes',
  errorTitle: 'Ops',
  crashMessage: 'Algo deu errado nesta tela. Tudo o que você salvou continua aqui.',
  storageMessage:
    'O Holdall não conseguiu abrir seus dados e os deixou intactos. Reinicie o celular e tente de novo. Não reinstale o app: isso os apagaria.',
  newerDataMessage:
    'Seus dados foram salvos por uma versão mais nova do Holdall. Atualize o app para abri-los.',
} satisfies Translation<typeof en>;
