import initializeSqlite from '@sqlite.org/sqlite-wasm';
import noop from 'lodash-es/noop';
import once from 'lodash-es/once';
import { lazy } from 'react';
import type { Services } from '../../src/shared/services';
import { createFakeBilling } from '../billing.fake';
import { createWasmSqlite } from '../standins/wasmSqlite';
import { createBrowserAudioPlayer } from './standins/browserAudioPlayer';
import { browserClipboard } from './standins/browserClipboard';
import { browserCrypto } from './standins/browserCrypto';
import { appLifecycle, haptics, links, permissions, secureStorage } from './standins/browserDevice';
import { biometricKeyStore } from './standins/browserBiometrics';
import { createDirectoryPicker } from './standins/browserDirectoryPicker';
import type { BrowserFileSystem } from './standins/browserFileSystem';
import { createIncomingFiles } from './standins/browserIncomingFiles';
import { createFilePicker, createPhotoPicker } from './standins/browserPickers';
import { publicKeyBox } from './standins/browserPublicKeyBox';
import { BrowserNotifications } from './standins/browserNotifications';
import { browserHeading } from './standins/browserHeading';
import { browserLocation } from './standins/browserLocation';
import { region } from './standins/browserRegion';
import { createBrowserRichTextInput } from './standins/browserRichTextInput';
import { createSharing } from './standins/browserSharing';
import { BrowserTimePicker } from './standins/BrowserTimePicker';
import { PhoneSafeArea } from './standins/PhoneSafeArea';
import { storeAccount } from './standins/storeAccount';
import { createWorkerImageProcessor } from './standins/workerImageProcessor';

export function createPreviewServices(fileSystem: BrowserFileSystem): Services {
  const clock = { getTime: () => Date.now(), getMonotonicTime: () => performance.now() };
  return {
    appLifecycle,
    audioPlayer: createBrowserAudioPlayer(),
    billing: createFakeBilling(clock, storeAccount),
    biometricKeyStore,
    clipboard: browserClipboard,
    clock,
    crypto: browserCrypto,
    directoryPicker: createDirectoryPicker(fileSystem),
    filePicker: createFilePicker(fileSystem),
    fileSystem,
    haptics,
    heading: browserHeading,
    imageProcessor: createWorkerImageProcessor(),
    incomingFiles: createIncomingFiles(fileSystem),
    links,
    location: browserLocation,
    permissions,
    notifications: new BrowserNotifications(clock),
    photoPicker: createPhotoPicker(fileSystem),
    publicKeyBox,
    region,
    secureStorage,
    sharing: createSharing(fileSystem),
    sqlite: createWasmSqlite(once(initializeSqlite), fileSystem),
    wakeLock: { acquireLock: () => noop },
    CameraView: lazy(() => import('./standins/BrowserCameraView')),
    PdfView: lazy(() => import('./standins/BrowserPdfView')),
    HtmlView: lazy(() => import('./standins/BrowserHtmlView')),
    TimePicker: BrowserTimePicker,
    RichTextInput: createBrowserRichTextInput(fileSystem),
    SafeAreaProvider: PhoneSafeArea,
  };
}
