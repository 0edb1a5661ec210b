import type { Translation } from '../../../shared/i18n';
import type en from './en';

export default {
  title: 'Cofre',
  'tab.files': 'Arquivos',
  'tab.images': 'Imagens',
  'empty.files': 'Os arquivos do Cofre são criptografados. Adicione alguns ou mova-os de Arquivos.',
  'empty.images': 'As fotos do Cofre são criptografadas. Adicione algumas ou mova-as de Imagens.',
  security: 'Segurança',
  summaryTitle: 'Desbloqueado',
  summary: 'Cofre, Arquivos e Imagens são bloqueados após um minuto fora do Holdall.',
  unlocking: 'Desbloqueio',
  changePin: 'Mudar PIN',
  pinChanged: 'PIN alterado',
  lockNow: 'Bloquear agora',
  recoveryWarning:
    'Um PIN esquecido não pode ser redefinido. Um backup restaurado pede o PIN que você tinha ao criá-lo.',
} satisfies Translation<typeof en>;
