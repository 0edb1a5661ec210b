import { createOriginalPhoto, readNamedFiles } from '../../../../dev/standins/pickedFile';
import { createTaskContext } from '../../../../dev/standins/taskContext';
import { createTestDevice } from '../../../../dev/testing/testDevice';
import { loadHeicPhoto } from '../../../../dev/testing/testPhotos';
import {
  findPathsContaining,
  importTextFile,
  setTestPin,
  unlockTestVault,
} from '../../../../dev/testing/testVault';
import { CancellationError } from '../../../shared/lib';
import { importPhoto } from './importDocument';
import { writeNamedCopies } from './writeNamedCopies';

let device;
let vault;

beforeEach(async () => {
  device = createTestDevice();
  await setTestPin(device);
  vault = await unlockTestVault(device);
});

it('gives a Vault photo its original name and bytes', async () => {
  const { fileSystem } = device;
  const photo = await loadHeicPhoto();
  const document = await importPhoto(device, vault, createOriginalPhoto(fileSystem, photo));
  const paths = await writeNamedCopies(fileSystem, vault, [document], createTaskContext());
  expect(await readNamedFiles(fileSystem, paths)).toEqual([
    { name: photo.name, bytes: photo.bytes },
  ]);
});

it('leaves no readable copy when cancelled', async () => {
  const document = await importTextFile(device, vault, 'zebracorn');
  const controller = new AbortController();
  const task = { signal: controller.signal, reportProgress: () => controller.abort() };
  await expect(writeNamedCopies(device.fileSystem, vault, [document], task)).rejects.toThrow(
    CancellationError,
  );
  expect(findPathsContaining(device, 'zebracorn')).toEqual([]);
});
