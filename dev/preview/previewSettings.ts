import { createStore } from 'zustand';
import { persist } from 'zustand/middleware';
import type { NotificationPermission, PermissionName } from '../../src/shared/services';
import type { FakeStoreAccount } from '../billing.fake';

/** The world outside the app. It survives a simulated reinstall. */
export interface PreviewSettings {
  screenSize: '320x568' | '390x844' | '430x932';
  storeOutcome: FakeStoreAccount['outcome'];
  purchasedAt: FakeStoreAccount['purchasedAt'];
  blockedPermissions: PermissionName[];
  compass: 'turning' | 'east' | 'south-east' | 'uncalibrated' | 'no sensor';
  gps: 'running' | 'cycling' | 'standing' | 'no signal' | 'switched off';
  notificationPermission: NotificationPermission;
  fingerprint: 'matches' | 'dismissed' | 'newly enrolled' | 'no sensor';
  diskSpace: 'free' | 'full';
  /** 'samples' shows the next sample page after each photo. Also 'webcam', or an image's URL. */
  cameraSource: string;
}

const DEFAULT_SETTINGS: PreviewSettings = {
  screenSize: '390x844',
  storeOutcome: 'succeed',
  purchasedAt: null,
  blockedPermissions: [],
  compass: 'turning',
  gps: 'running',
  notificationPermission: 'granted',
  fingerprint: 'matches',
  diskSpace: 'free',
  cameraSource: 'samples',
};

export const previewSettings = createStore<PreviewSettings>()(
  persist(() => DEFAULT_SETTINGS, { name: 'previewSettings' }),
);

// The panel and the app are separate documents.
window.addEventListener('storage', () => previewSettings.persist.rehydrate());
