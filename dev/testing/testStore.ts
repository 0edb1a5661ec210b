import { DiskFullError } from '../../src/shared/services';
import { getStorage, type DataStore } from '../../src/shared/storage';
import { createTestDevice, type TestDevice } from './testDevice';

/** Opens the device's stored data as it is now, on a connection of its own. */
export async function openTestStore(device: TestDevice = createTestDevice()): Promise<DataStore> {
  return (await getStorage({ ...device })).mainStore;
}

export function listMediaPaths({ fileSystem }: TestDevice): string[] {
  return [...fileSystem.entries.keys()].filter(path => path.includes('/media/'));
}

/** Makes every later write on `device` fail. */
export function fillDisk({ fileSystem }: TestDevice): void {
  fileSystem.onBeforeChange = (change, path) => {
    if (change === 'write') throw new DiskFullError(`No space to write path ${path}`);
  };
}
