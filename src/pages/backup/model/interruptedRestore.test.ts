import { createTaskContext } from '../../../../dev/standins/taskContext';
import { FAULTS, injectFault } from '../../../../dev/testing/faultInjection';
import {
  BACKUP_SOURCE,
  createBackupBytes,
  createPopulatedDevice,
  readUserData,
} from '../../../../dev/testing/testBackups';
import { createTestDevice, type TestDevice } from '../../../../dev/testing/testDevice';
import { readCardSecretKey, writeCardSecretKey } from '../../../entities/letter-card';
import { deleteInactiveGenerations } from './deleteInactiveGenerations';
import { restoreBackup } from './restoreBackup';

async function cloneDevice(original: TestDevice) {
  const device = createTestDevice();
  original.fileSystem.entries.forEach((bytes, path) => device.fileSystem.entries.set(path, bytes));
  await writeCardSecretKey(device.secureStorage, '1', 'old card key');
  return device;
}

async function runLaunchCleanup(device: TestDevice) {
  const { services, closeConnections } = injectFault(device, 'crash', Infinity);
  await deleteInactiveGenerations(services);
  await closeConnections();
}

function hasSameFiles({ fileSystem: first }: TestDevice, { fileSystem: second }: TestDevice) {
  return (
    first.entries.size === second.entries.size &&
    [...first.entries].every(([path, bytes]) => second.entries.get(path) === bytes)
  );
}

it.each(FAULTS)('leaves wholly old or wholly new data after a %s at any operation', async fault => {
  const oldDevice = await createPopulatedDevice('old');
  const newDevice = await createPopulatedDevice('new');
  await oldDevice.fileSystem.writeFile(BACKUP_SOURCE.path, await createBackupBytes(newDevice));
  const expectedDataByStatus = {
    rejected: await readUserData(oldDevice),
    fulfilled: await readUserData(newDevice),
  };
  const interruptedStatuses = new Set<string>();

  for (let operationIndex = 0; ; operationIndex++) {
    const device = await cloneDevice(oldDevice);
    const { services, hasFailed, closeConnections } = injectFault(device, fault, operationIndex);
    const [{ status }] = await Promise.allSettled([
      restoreBackup(services, BACKUP_SOURCE, createTaskContext()),
    ]);
    await Promise.allSettled([deleteInactiveGenerations(services)]);
    await closeConnections();

    // Untouched files are not parsed again, because there are many iterations.
    if (!hasSameFiles(device, oldDevice)) await runLaunchCleanup(device);
    const data = hasSameFiles(device, oldDevice)
      ? {
          ...expectedDataByStatus.rejected,
          cardSecretKey: await readCardSecretKey(device.secureStorage, '1'),
        }
      : await readUserData(device);
    expect(data).toEqual(expectedDataByStatus[status]);
    expect(await device.fileSystem.listDirectory('/storage/data')).toHaveLength(1);
    if (!hasFailed()) break;
    interruptedStatuses.add(status);
  }
  // No operation after the commit needs space.
  const expectedStatuses = fault === 'crash' ? ['rejected', 'fulfilled'] : ['rejected'];
  expect([...interruptedStatuses]).toEqual(expectedStatuses);
});
