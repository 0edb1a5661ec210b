import { clear, del, get, set } from 'idb-keyval';
import type {
  AppLifecycle,
  Haptics,
  Links,
  Permissions,
  SecureStorage,
} from '../../../src/shared/services';
import { previewSettings } from '../previewSettings';
import { keychainStore } from './browserStores';

export const appLifecycle: AppLifecycle = {
  subscribe(listener) {
    const reportState = (): void => listener(document.hidden ? 'background' : 'active');
    document.addEventListener('visibilitychange', reportState);
    return () => document.removeEventListener('visibilitychange', reportState);
  },
};

export const haptics: Haptics = { playEffect: () => undefined };

export const links: Links = {
  async openUrl(url) {
    window.open(url, '_blank', 'noopener');
  },
};

const getStatus: Permissions['getStatus'] = async name =>
  previewSettings.getState().blockedPermissions.includes(name) ? 'blocked' : 'granted';

export const permissions: Permissions = {
  getStatus,
  requestPermission: getStatus,
  /** Acts as a user who allows everything in the system settings, then returns to the app. */
  async openSettings() {
    previewSettings.setState({ blockedPermissions: [] });
    document.dispatchEvent(new Event('visibilitychange'));
  },
};

export const secureStorage: SecureStorage = {
  getItem: async key => (await get<string>(key, keychainStore)) ?? null,
  setItem: (key, value) => set(key, value, keychainStore),
  deleteItem: key => del(key, keychainStore),
  deleteAllItems: () => clear(keychainStore),
};
