import { copyFile, unlink } from '@dr.pogodin/react-native-fs';
import { pick, pickDirectory, saveDocuments } from '@react-native-documents/picker';
import { Platform } from 'react-native';
import { FileSystem as FileAccess } from 'react-native-file-access';
import { DiskFullError } from '../../shared/services';
import { filePicker } from './filePicker';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  copyFile: jest.fn(),
  getFSInfo: async () => ({ freeSpace: 2 ** 30 }),
  unlink: jest.fn(),
}));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  types: { allFiles: '*/*' },
  isKnownType: ({ value }) => ({ mimeType: value === 'pdf' ? 'application/pdf' : null }),
  pick: jest.fn(),
  pickDirectory: jest.fn(),
  saveDocuments: jest.fn(),
}));
jest.mock('react-native-file-access', () => ({
  AndroidScoped: { appendPath: (uri, name) => `${uri}/${name}` },
  FileSystem: { cp: jest.fn(), ls: jest.fn() },
}));
jest.mock('react-native-quick-base64', () => ({}));

const CANCELLATION = { code: 'OPERATION_CANCELED' };

beforeEach(() => {
  jest.resetAllMocks();
  Platform.OS = 'ios';
  jest.mocked(saveDocuments).mockResolvedValue([{ error: null }]);
  jest.mocked(pickDirectory).mockResolvedValue({ uri: 'content://tree' });
  jest.mocked(FileAccess.ls).mockResolvedValue(['Lease.pdf']);
});

describe('pickFiles', () => {
  async function pickFile(uri: string) {
    jest.mocked(pick).mockResolvedValue([{ uri, name: null, size: null }]);
    const [file] = await filePicker.pickFiles({ allowsMultiple: false });
    return file;
  }

  it('returns no files on cancellation', async () => {
    jest.mocked(pick).mockRejectedValue(CANCELLATION);
    expect(await filePicker.pickFiles({ allowsMultiple: true })).toEqual([]);
  });

  it('rethrows any other error', async () => {
    const error = { code: 'NULL_PRESENTER' };
    jest.mocked(pick).mockRejectedValue(error);
    await expect(filePicker.pickFiles({ allowsMultiple: true })).rejects.toBe(error);
  });

  it('derives a missing name from the URI', async () => {
    expect((await pickFile('file:///inbox/Caf%C3%A9.pdf')).name).toBe('Café.pdf');
  });

  it.each([
    ['file:///inbox/My%20lease.pdf', '/inbox/My lease.pdf'],
    ['content://documents/primary%3Aa.pdf', 'content://documents/primary%3Aa.pdf'],
  ])('copies %s from %s', async (uri, expected) => {
    await (await pickFile(uri)).copyTo('/destination');
    expect(copyFile).toHaveBeenCalledWith(expected, '/destination');
  });

  it('deletes the temporary copy on iOS', async () => {
    await (await pickFile('file:///inbox/a.pdf')).release();
    expect(unlink).toHaveBeenCalledWith('/inbox/a.pdf');
  });

  it("keeps the user's original on Android", async () => {
    Platform.OS = 'android';
    await (await pickFile('file:///sdcard/a.pdf')).release();
    expect(unlink).not.toHaveBeenCalled();
  });
});

describe('exportFiles', () => {
  const PATHS = ['/cache/Lease.pdf', '/cache/Bill #2.pdf'];

  it.each([
    ['ios', 2],
    ['android', 1],
    ['android', 2],
  ])('returns false on cancellation on %s with %i files', async (platform, fileCount) => {
    Platform.OS = platform;
    jest.mocked(saveDocuments).mockRejectedValue(CANCELLATION);
    jest.mocked(pickDirectory).mockRejectedValue(CANCELLATION);
    expect(await filePicker.exportFiles(PATHS.slice(0, fileCount))).toBe(false);
  });

  it('exports copies on iOS', async () => {
    expect(await filePicker.exportFiles(PATHS)).toBe(true);
    expect(saveDocuments).toHaveBeenCalledWith({
      sourceUris: ['file:///cache/Lease.pdf', 'file:///cache/Bill%20%232.pdf'],
      copy: true,
    });
  });

  it('rejects when one result holds an error', async () => {
    jest.mocked(saveDocuments).mockResolvedValue([{ error: null }, { error: 'No output stream' }]);
    await expect(filePicker.exportFiles(PATHS)).rejects.toThrow('No output stream');
  });

  it.each([
    ['Lease.PDF', 'application/pdf'],
    ['Hello.letter', 'application/octet-stream'],
  ])('saves %s as %s on Android', async (fileName, mimeType) => {
    Platform.OS = 'android';
    await filePicker.exportFiles([`/cache/${fileName}`]);
    expect(saveDocuments).toHaveBeenCalledWith(expect.objectContaining({ fileName, mimeType }));
  });

  it('copies several files into an Android directory without overwriting', async () => {
    Platform.OS = 'android';
    await filePicker.exportFiles(PATHS);
    expect(jest.mocked(FileAccess.cp).mock.calls).toEqual([
      [PATHS[0], 'content://tree/Lease (2).pdf'],
      [PATHS[1], 'content://tree/Bill #2.pdf'],
    ]);
  });

  it('maps a full destination to DiskFullError', async () => {
    Platform.OS = 'android';
    jest.mocked(FileAccess.cp).mockRejectedValue(new Error('write failed: ENOSPC'));
    await expect(filePicker.exportFiles(PATHS)).rejects.toBeInstanceOf(DiskFullError);
  });
});
