import type { Translation } from '../../../shared/i18n';
import type en from './en';

export default {
  backupTitle: 'Copia',
  introTitle: 'Un archivo sellado',
  intro: 'Todo lo que hay en Holdall, protegido con la clave que elijas.',
  key: 'Clave de la copia',
  keyHint: 'Al menos {{minLength}} caracteres',
  repeatKey: 'Repite la clave',
  keyTooShort: 'Usa al menos {{minLength}} caracteres',
  keysDiffer: 'Las claves no coinciden',
  keyWarning: 'Anota la clave. Sin ella nadie puede abrir esta copia, ni siquiera nosotros.',
  createBackup: 'Crear copia',
  sealing: 'Sellando la copia',
  checking: 'Comprobando la copia',
  skipPin: 'Crear copia sin el PIN',
  skipPinTitle: '¿Omitir Bóveda, Archivos e Imágenes?',
  skipPinMessage: 'Necesitan tu PIN. Todo lo demás estará en la copia.',
  skipCardTitle: '¿Omitir tu tarjeta de Cartas?',
  skipCardMessage:
    'Este teléfono no puede leer la clave secreta de la tarjeta. Reiniciarlo puede ayudar. Tus cartas y todo lo demás sí se pueden copiar.',
  leaveOut: 'Omitir',
  partialBackup: 'Esta copia se hizo sin el PIN, así que no incluye Bóveda, Archivos ni Imágenes.',
  readyTitle: 'Tu copia está lista',
  readyMessage: 'Ahora guárdala fuera de este teléfono.',
  deliveredTitle: 'Copia completada',
  deliveredMessage: 'Comprueba que el archivo llegó y guarda su clave en un lugar seguro.',
  saveTo: 'Guardar en…',
  leaveTitle: '¿Descartar esta copia?',
  leaveMessage: 'Aún no la has guardado ni compartido.',
  restoreTitle: 'Restaurar',
  chooseHint: 'Elige tu copia de seguridad. Su nombre termina en .holdall.',
  chooseFile: 'Elegir archivo',
  chooseAnotherFile: 'Elegir otro archivo',
  opening: 'Abriendo el archivo. Una copia grande puede tardar unos minutos.',
  restore: 'Restaurar',
  replaceTitle: '¿Reemplazar todo?',
  replaceMessage:
    'Todo lo que hay en Holdall en este teléfono se reemplazará por la copia del {{date}}.',
  replacePartialMessage:
    'Todo lo que hay en Holdall en este teléfono se reemplazará por la copia del {{date}}. Se hizo sin el PIN, así que Bóveda, Archivos e Imágenes quedarán sin contenido.',
  replace: 'Reemplazar',
  partialTitle: '¿Restaurar esta copia?',
  restoring: 'Restaurando',
  restored: 'Copia restaurada',
  keyIncorrect: 'Clave incorrecta',
  notBackup: 'No es una copia de Holdall. Busca un archivo cuyo nombre termine en .holdall.',
  damagedBackup: 'Esta copia está dañada o incompleta. No se cambió nada. Prueba con otra.',
  newerBackup:
    'Esta copia es de una versión más reciente de Holdall. Actualiza la app e inténtalo de nuevo.',
  'notEnoughSpace.backup':
    'No hay espacio suficiente para la copia. Libera espacio e inténtalo de nuevo.',
  'notEnoughSpace.restore':
    'No hay espacio suficiente. Hace falta el doble del tamaño del archivo. Libera espacio e inténtalo de nuevo.',
  backupFailed: 'No se pudo crear la copia. Inténtalo de nuevo.',
  restoreFailed: 'No se pudo leer el archivo. No se cambió nada. Vuelve a elegirlo.',
} satisfies Translation<typeof en>;
