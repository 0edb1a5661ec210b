import type { Translation } from '../../../shared/i18n';
import type en from './en';

export default {
  title: 'Capas',
  heading: 'Capas protegidas',
  introduction: 'Un espacio aparte para notas y archivos, tras una clave que solo tú conoces.',
  key: 'Clave',
  keyPlaceholder: 'Al menos {{length}} caracteres',
  keyTooShort: 'Usa al menos {{length}} caracteres.',
  recoveryWarning:
    'Una clave perdida no se puede recuperar. Las mayúsculas y los espacios cuentan.',
  'tab.notes': 'Notas',
  'tab.files': 'Archivos',
  noFiles: 'Estos archivos solo se abren con tu clave.',
  unsavedChanges: 'Aún sin guardar. Libera espacio antes de cerrar Holdall.',
  confirmTitle: 'Repite tu clave',
  confirmMessage: 'Escríbela otra vez para que una errata no te deje sin acceso a lo que añadas.',
  keyMismatch:
    'No es la clave con la que entraste. Si la primera tenía una errata, vuelve atrás y empieza de nuevo.',
  continue: 'Continuar',
} satisfies Translation<typeof en>;
