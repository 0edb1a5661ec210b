import { lazy } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import type { Services } from '../shared/services';
import { appLifecycle } from './appLifecycle';
import { audioPlayer } from './audioPlayer';
import { billing } from './billing';
import { biometricKeyStore } from './biometricKeyStore';
import { clipboard } from './clipboard';
import { clock } from './clock';
import { crypto } from './crypto';
import { directoryPicker } from './files/directoryPicker';
import { filePicker } from './files/filePicker';
import { fileSystem } from './files/fileSystem';
import { incomingFiles } from './files/incomingFiles';
import { photoPicker } from './files/photoPicker';
import { sharing } from './files/sharing';
import { haptics } from './haptics';
import { heading } from './heading';
import { imageProcessor } from './imageProcessor';
import { links } from './links';
import { location } from './location';
import { notifications } from './notifications';
import { permissions } from './permissions';
import { publicKeyBox } from './publicKeyBox';
import { region } from './region';
import { secureStorage } from './secureStorage';
import { sqlite } from './sqlite';
import { TimePicker } from './TimePicker';
import { wakeLock } from './wakeLock';

export { registerApp } from './registerApp';

export const platformServices: Services = {
  appLifecycle,
  audioPlayer,
  billing,
  biometricKeyStore,
  clipboard,
  clock,
  crypto,
  directoryPicker,
  filePicker,
  fileSystem,
  haptics,
  heading,
  imageProcessor,
  incomingFiles,
  links,
  location,
  notifications,
  permissions,
  photoPicker,
  publicKeyBox,
  region,
  secureStorage,
  sharing,
  sqlite,
  wakeLock,
  CameraView: lazy(async () => ({ default: (await import('./camera/CameraView')).CameraView })),
  PdfView: lazy(async () => ({ default: (await import('./PdfView')).PdfView })),
  HtmlView: lazy(async () => ({ default: (await import('./HtmlView')).HtmlView })),
  RichTextInput: lazy(() => import('./richText/RichTextInput')),
  SafeAreaProvider,
  TimePicker,
};
