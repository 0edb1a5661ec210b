import type { Translation } from '../../shared/i18n';
import type en from './en';

export default {
  home: 'Inicio',
  agenda: 'Agenda',
  settings: 'Ajustes',
  errorTitle: 'Vaya',
  crashMessage: 'Algo falló en esta pantalla. Todo lo que guardaste sigue aquí.',
  storageMessage:
    'Holdall no pudo abrir tus datos y los dejó intactos. Reinicia el teléfono e inténtalo de nuevo. No reinstales la app: se borrarían.',
  newerDataMessage:
    'Tus datos se guardaron con una versión más reciente de Holdall. Actualiza la app para abrirlos.',
} satisfies Translation<typeof en>;
