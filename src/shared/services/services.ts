import type { ComponentType, PropsWithChildren } from 'react';
import type { AppLifecycle } from './appLifecycle';
import type { Billing } from './billing';
import type { CameraViewProps } from './cameraView';
import type { Clipboard } from './clipboard';
import type { Clock } from './clock';
import type { FilePicker } from './filePicker';
import type { FileSystem } from './fileSystem';
import type { Haptics } from './haptics';
import type { ImageProcessor } from './imageProcessor';
import type { Links } from './links';
import type { PdfViewProps } from './pdfView';
import type { Permissions } from './permissions';
import type { PhotoPicker } from './photoPicker';
import type { Region } from './region';
import type { SecureStorage } from './secureStorage';
import type { Sharing } from './sharing';
import type { Sqlite } from './sqlite';
import type { WakeLock } from './wakeLock';

/** Everything that needs the device. An entry point builds it and passes it to `<App>`. */
export interface Services {
  appLifecycle: AppLifecycle;
  billing: Billing;
  clipboard: Clipboard;
  clock: Clock;
  filePicker: FilePicker;
  fileSystem: FileSystem;
  haptics: Haptics;
  imageProcessor: ImageProcessor;
  links: Links;
  permissions: Permissions;
  photoPicker: PhotoPicker;
  region: Region;
  secureStorage: SecureStorage;
  sharing: Sharing;
  sqlite: Sqlite;
  wakeLock: WakeLock;
  CameraView: ComponentType<CameraViewProps>;
  PdfView: ComponentType<PdfViewProps>;
  SafeAreaProvider: ComponentType<PropsWithChildren>;
}
