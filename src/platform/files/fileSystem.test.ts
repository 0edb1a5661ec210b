import * as NativeFiles from '@dr.pogodin/react-native-fs';
import { FileSystem as FileAccess } from 'react-native-file-access';
import { DiskFullError } from '../../shared/services';
import { fileSystem } from './fileSystem';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/caches',
  DocumentDirectoryPath: '/documents',
  TemporaryDirectoryPath: '/temporary',
  exists: jest.fn(),
  getFSInfo: jest.fn(),
  mkdir: jest.fn(),
  readDir: jest.fn(),
  stat: jest.fn(),
  unlink: jest.fn(),
  writeFile: jest.fn(),
}));
jest.mock('react-native-file-access', () => ({ FileSystem: { readFileChunk: jest.fn() } }));
jest.mock('react-native-quick-base64', () => ({
  fromByteArray: jest.fn(),
  toByteArray: jest.fn(),
}));

const GIB = 2 ** 30;
const nativeFiles = jest.mocked(NativeFiles);

beforeEach(() => {
  jest.resetAllMocks();
  nativeFiles.getFSInfo.mockResolvedValue({ freeSpace: GIB });
  nativeFiles.stat.mockResolvedValue({ size: 6 * GIB });
  nativeFiles.readDir.mockResolvedValue([]);
});

describe('createDirectory', () => {
  it('excludes the directory from backups', async () => {
    await fileSystem.createDirectory(fileSystem.storageDirectory);
    expect(nativeFiles.mkdir).toHaveBeenCalledWith('/documents/holdall', {
      NSURLIsExcludedFromBackupKey: true,
    });
  });
});

describe('writeFile', () => {
  function writeWithError(error: unknown) {
    nativeFiles.writeFile.mockRejectedValue(error);
    return fileSystem.writeFile('/documents/file', Uint8Array.of(1));
  }

  it.each([
    { code: 'RNFS', message: 'write failed: ENOSPC (No space left on device)' },
    { code: 'NSCocoaErrorDomain:640', message: 'Nicht genügend Speicherplatz.' },
    { code: 'NSPOSIXErrorDomain:28', message: 'No space left on device' },
  ])('maps $code "$message" to DiskFullError', async error => {
    await expect(writeWithError(error)).rejects.toBeInstanceOf(DiskFullError);
  });

  it('maps an unspecific failure on a full disk to DiskFullError', async () => {
    nativeFiles.getFSInfo.mockResolvedValue({ freeSpace: 4096 });
    await expect(writeWithError({ code: 'ENOENT' })).rejects.toBeInstanceOf(DiskFullError);
  });

  it('rethrows a failure on a disk with free space', async () => {
    await expect(writeWithError({ code: 'ENOENT' })).rejects.toEqual({ code: 'ENOENT' });
  });
});

describe('readRange', () => {
  it('reads at an offset above 4 GiB', async () => {
    await fileSystem.readRange('/file', 5 * GIB, 100);
    expect(FileAccess.readFileChunk).toHaveBeenCalledWith('/file', 5 * GIB, 100, 'base64');
  });

  it('clamps the length to the end of the file', async () => {
    await fileSystem.readRange('/file', 6 * GIB - 3, 100);
    expect(FileAccess.readFileChunk).toHaveBeenCalledWith('/file', 6 * GIB - 3, 3, 'base64');
  });

  it('returns no bytes past the end of the file', async () => {
    expect(await fileSystem.readRange('/file', 7 * GIB, 100)).toHaveLength(0);
  });
});

describe('deletePath', () => {
  beforeEach(() => {
    nativeFiles.unlink.mockRejectedValue(new Error('unlink failed'));
  });

  it('succeeds for a missing path', async () => {
    nativeFiles.exists.mockResolvedValue(false);
    await expect(fileSystem.deletePath('/file')).resolves.toBeUndefined();
  });

  it('rejects when the path remains', async () => {
    nativeFiles.exists.mockResolvedValue(true);
    await expect(fileSystem.deletePath('/file')).rejects.toThrow('unlink failed');
  });
});

describe('clearTemporaryFiles', () => {
  async function listDeletedPaths(directory: string, name: string) {
    const entry = { name, path: `${directory}/${name}` };
    nativeFiles.readDir.mockImplementation(async path => (path === directory ? [entry] : []));
    await fileSystem.clearTemporaryFiles();
    return nativeFiles.unlink.mock.calls.flat();
  }

  it.each([
    ['/caches', 'rn_image_picker_lib_temp_1.jpg'],
    ['/caches', `${'a'.repeat(40)}.pdf`],
    ['/temporary', '3F2504E0-4F89-11D3-9A0C-0305E82C3301.jpg'],
    ['/temporary', 'app.holdall-Inbox'],
  ])('deletes %s/%s', async (directory, name) => {
    expect(await listDeletedPaths(directory, name)).toContain(`${directory}/${name}`);
  });

  it.each(['image_cache', 'WebView', 'app.holdall'])('keeps the live cache %s', async name => {
    expect(await listDeletedPaths('/caches', name)).toEqual([fileSystem.cacheDirectory]);
  });

  it('recreates the cache directory', async () => {
    await fileSystem.clearTemporaryFiles();
    expect(nativeFiles.mkdir).toHaveBeenCalledWith(fileSystem.cacheDirectory, expect.anything());
  });
});
