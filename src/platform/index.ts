import { lazy } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import type { Services } from '../shared/services';
import { appLifecycle } from './appLifecycle';
import { billing } from './billing';
import { clock } from './clock';
import { filePicker } from './files/filePicker';
import { fileSystem } from './files/fileSystem';
import { photoPicker } from './files/photoPicker';
import { sharing } from './files/sharing';
import { haptics } from './haptics';
import { imageProcessor } from './imageProcessor';
import { links } from './links';
import { permissions } from './permissions';
import { region } from './region';
import { secureStorage } from './secureStorage';
import { sqlite } from './sqlite';

export { registerApp } from './registerApp';

export const platformServices: Services = {
  appLifecycle,
  billing,
  clock,
  filePicker,
  fileSystem,
  haptics,
  imageProcessor,
  links,
  permissions,
  photoPicker,
  region,
  secureStorage,
  sharing,
  sqlite,
  CameraView: lazy(async () => ({ default: (await import('./camera/CameraView')).CameraView })),
  PdfView: lazy(async () => ({ default: (await import('./PdfView')).PdfView })),
  SafeAreaProvider,
};
