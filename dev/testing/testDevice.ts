import noop from 'lodash-es/noop';
import { Fragment } from 'react';
import type { Services } from '../../src/shared/services';
import { createFakeBilling, type FakeStoreAccount } from '../billing.fake';
import { MemoryBiometricKeyStore } from '../standins/memoryBiometricKeyStore';
import { createMemoryClipboard } from '../standins/memoryClipboard';
import { MemoryFileSystem } from '../standins/memoryFileSystem';
import { MemoryNotifications } from '../standins/memoryNotifications';
import { createMemorySecureStorage } from '../standins/memorySecureStorage';
import { createWasmPublicKeyBox } from '../standins/wasmPublicKeyBox';
import { createWasmSqlite } from '../standins/wasmSqlite';
import { FakeAppLifecycle } from './fakeAppLifecycle';
import { FakeAudioPlayer } from './fakeAudioPlayer';
import { createFakeCameraView, type FakeCamera } from './fakeCamera';
import { FakeClock } from './fakeClock';
import { FakeDirectoryPicker } from './fakeDirectoryPicker';
import { FakeHeading } from './fakeHeading';
import { FakeIncomingFiles } from './fakeIncomingFiles';
import { FakeHtmlView } from './FakeHtmlView';
import { FakeHaptics, FakeLinks } from './fakeOutputs';
import { FakeLocation } from './fakeLocation';
import { FakePdfView } from './FakePdfView';
import { FakePermissions } from './fakePermissions';
import { FakeFilePicker, FakePhotoPicker } from './fakePickers';
import { FakeRegion } from './fakeRegion';
import { FakeRichTextInput } from './FakeRichTextInput';
import { FakeSharing } from './fakeSharing';
import { FakeTimePicker } from './FakeTimePicker';
import { createTestCrypto } from './testCrypto';
import { createTestImageProcessor } from './testImageProcessor';

// Each table and index takes a page, and each commit copies the whole database.
const SQLITE_PAGE_BYTES = 1024;

/** One phone: in-memory services that a test can set up and inspect. SQLite and Skia are real. */
export interface TestDevice extends Services {
  appLifecycle: FakeAppLifecycle;
  audioPlayer: FakeAudioPlayer;
  biometricKeyStore: MemoryBiometricKeyStore;
  camera: FakeCamera;
  clock: FakeClock;
  directoryPicker: FakeDirectoryPicker;
  filePicker: FakeFilePicker;
  fileSystem: MemoryFileSystem;
  haptics: FakeHaptics;
  heading: FakeHeading;
  incomingFiles: FakeIncomingFiles;
  links: FakeLinks;
  location: FakeLocation;
  notifications: MemoryNotifications;
  permissions: FakePermissions;
  photoPicker: FakePhotoPicker;
  region: FakeRegion;
  sharing: FakeSharing;
  storeAccount: FakeStoreAccount;
}

interface TestDeviceOptions {
  ownsLifetime?: boolean;
  /** Pass another device's account to simulate a reinstall. */
  storeAccount?: FakeStoreAccount;
}

export function createTestDevice({
  ownsLifetime = true,
  storeAccount = { outcome: 'succeed', purchasedAt: ownsLifetime ? '2026-11-02T10:00:00Z' : null },
}: TestDeviceOptions = {}): TestDevice {
  const camera: FakeCamera = { photoBytes: new Uint8Array(), focusPoint: null, props: null };
  const clock = new FakeClock();
  const fileSystem = new MemoryFileSystem();
  return {
    appLifecycle: new FakeAppLifecycle(),
    audioPlayer: new FakeAudioPlayer(),
    billing: createFakeBilling(clock, storeAccount),
    biometricKeyStore: new MemoryBiometricKeyStore(),
    camera,
    clipboard: createMemoryClipboard(),
    clock,
    crypto: createTestCrypto(),
    directoryPicker: new FakeDirectoryPicker(fileSystem),
    filePicker: new FakeFilePicker(fileSystem),
    fileSystem,
    haptics: new FakeHaptics(),
    heading: new FakeHeading(),
    imageProcessor: createTestImageProcessor(),
    incomingFiles: new FakeIncomingFiles(fileSystem),
    links: new FakeLinks(),
    location: new FakeLocation(),
    notifications: new MemoryNotifications(clock),
    permissions: new FakePermissions(),
    photoPicker: new FakePhotoPicker(fileSystem),
    publicKeyBox: createWasmPublicKeyBox(wasmLoaders.loadSodium),
    region: new FakeRegion(),
    secureStorage: createMemorySecureStorage(),
    sharing: new FakeSharing(fileSystem),
    sqlite: createWasmSqlite(wasmLoaders.loadSqlite, fileSystem, SQLITE_PAGE_BYTES),
    storeAccount,
    wakeLock: { acquireLock: () => noop },
    CameraView: createFakeCameraView(camera),
    PdfView: FakePdfView,
    RichTextInput: FakeRichTextInput,
    HtmlView: FakeHtmlView,
    TimePicker: FakeTimePicker,
    SafeAreaProvider: Fragment,
  };
}
