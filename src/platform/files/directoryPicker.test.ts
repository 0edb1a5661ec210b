import { pickDirectory, releaseSecureAccess } from '@react-native-documents/picker';
import { FileSystem as FileAccess } from 'react-native-file-access';
import { DirectoryTooLargeError, DiskFullError } from '../../shared/services';
import { directoryPicker } from './directoryPicker';

jest.mock('@dr.pogodin/react-native-fs', () => ({}));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  pickDirectory: jest.fn(),
  releaseSecureAccess: jest.fn(),
}));
jest.mock('react-native-file-access', () => ({
  FileSystem: { cp: jest.fn(), stat: async () => ({ filename: 'Album' }), statDir: jest.fn() },
}));
jest.mock('react-native-quick-base64', () => ({}));

const SONG = { filename: '1.mp3', path: 'content://tree/CD%201%2F1.mp3', size: 3, type: 'file' };
const ENTRIES_BY_URI = {
  root: [
    { filename: 'CD 1', path: 'child', type: 'directory' },
    { filename: '.trash', path: 'child', type: 'directory' },
  ],
  child: [SONG],
};

beforeEach(() => {
  jest.resetAllMocks();
  pickDirectory.mockResolvedValue({ uri: 'root' });
  FileAccess.statDir.mockImplementation(async uri => ENTRIES_BY_URI[uri]);
});

it('resolves with null if the user cancels', async () => {
  pickDirectory.mockRejectedValue({ code: 'OPERATION_CANCELED' });
  expect(await directoryPicker.pickDirectory()).toBeNull();
});

it('lists the files of visible subdirectories by relative path', async () => {
  expect(await directoryPicker.pickDirectory()).toMatchObject({
    name: 'Album',
    files: [{ name: 'CD 1/1.mp3', sizeBytes: 3 }],
  });
});

it('copies from the undecoded URI of a file', async () => {
  await (await directoryPicker.pickDirectory()).files[0].copyTo('/copy');
  expect(FileAccess.cp).toHaveBeenCalledWith(SONG.path, '/copy');
});

it('reports a full disk', async () => {
  FileAccess.cp.mockRejectedValue(new Error('write failed: ENOSPC'));
  const { files } = await directoryPicker.pickDirectory();
  await expect(files[0].copyTo('/copy')).rejects.toThrow(DiskFullError);
});

it('keeps the iOS security scope until release', async () => {
  const directory = await directoryPicker.pickDirectory();
  expect(releaseSecureAccess).not.toHaveBeenCalled();
  await directory.release();
  expect(releaseSecureAccess).toHaveBeenCalledWith(['root']);
});

it('releases a directory that it refuses as too large', async () => {
  FileAccess.statDir.mockResolvedValue(new Array(50_001).fill(SONG));
  await expect(directoryPicker.pickDirectory()).rejects.toThrow(DirectoryTooLargeError);
  expect(releaseSecureAccess).toHaveBeenCalledWith(['root']);
});
