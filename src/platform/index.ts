import { lazy } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import type { Services } from '../shared/services';
import { appLifecycle } from './appLifecycle';
import { billing } from './billing';
import { clipboard } from './clipboard';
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
import { wakeLock } from './wakeLock';

export { registerApp } from './registerApp';

export const platformServices: Services = {
  appLifecycle,
  billing,
  clipboard,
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
  wakeLock,
  CameraView: lazy(async () => ({ default: (await import('./camera/CameraView')).CameraView })),
  PdfView: lazy(async () => ({ default: (await import('./PdfView')).PdfView })),
  SafeAreaProvider,
};
