import initializeSqlite from '@sqlite.org/sqlite-wasm';
import noop from 'lodash-es/noop';
import once from 'lodash-es/once';
import { lazy } from 'react';
import type { Services } from '../../src/shared/services';
import { createFakeBilling } from '../billing.fake';
import { createMemoryClipboard } from '../standins/memoryClipboard';
import { createWasmSqlite } from '../standins/wasmSqlite';
import { appLifecycle, haptics, links, permissions, secureStorage } from './standins/browserDevice';
import { BrowserFileSystem } from './standins/browserFileSystem';
import { createFilePicker, createPhotoPicker } from './standins/browserPickers';
import { region } from './standins/browserRegion';
import { createSharing } from './standins/browserSharing';
import { PhoneSafeArea } from './standins/PhoneSafeArea';
import { storeAccount } from './standins/storeAccount';
import { createWorkerImageProcessor } from './standins/workerImageProcessor';

export async function createPreviewServices(): Promise<Services> {
  const clock = { getTime: () => Date.now() };
  const fileSystem = await BrowserFileSystem.load();
  return {
    appLifecycle,
    billing: createFakeBilling(clock, storeAccount),
    clipboard: createMemoryClipboard(),
    clock,
    filePicker: createFilePicker(fileSystem),
    fileSystem,
    haptics,
    imageProcessor: createWorkerImageProcessor(),
    links,
    permissions,
    photoPicker: createPhotoPicker(fileSystem),
    region,
    secureStorage,
    sharing: createSharing(fileSystem),
    sqlite: createWasmSqlite(once(initializeSqlite), fileSystem),
    wakeLock: { acquireLock: () => noop },
    CameraView: lazy(() => import('./standins/BrowserCameraView')),
    PdfView: lazy(() => import('./standins/BrowserPdfView')),
    SafeAreaProvider: PhoneSafeArea,
  };
}
