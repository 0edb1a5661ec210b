import type { Translation } from '../../../shared/i18n';
import type en from './en';

export default {
  title: 'Bóveda',
  'tab.files': 'Archivos',
  'tab.images': 'Imágenes',
  'empty.files':
    'Los archivos de la Bóveda están cifrados. Añade algunos o muévelos desde Archivos.',
  'empty.images': 'Las fotos de la Bóveda están cifradas. Añade algunas o muévelas desde Imágenes.',
  security: 'Seguridad',
  summaryTitle: 'Desbloqueada',
  summary: 'Bóveda, Archivos e Imágenes se bloquean tras un minuto fuera de Holdall.',
  unlocking: 'Desbloqueo',
  changePin: 'Cambiar PIN',
  pinChanged: 'PIN cambiado',
  lockNow: 'Bloquear ahora',
  recoveryWarning:
    'Un PIN olvidado no se puede restablecer. Una copia restaurada pide el PIN que tenías al crearla.',
} satisfies Translation<typeof en>;
