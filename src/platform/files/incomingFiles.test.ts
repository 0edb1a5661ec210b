import * as NativeFiles from '@dr.pogodin/react-native-fs';
import { Linking, Platform } from 'react-native';
import { FileSystem as FileAccess } from 'react-native-file-access';
import { incomingFiles } from './incomingFiles';

jest.mock('@dr.pogodin/react-native-fs', () => ({ unlink: jest.fn() }));
jest.mock('react-native-file-access', () => ({ FileSystem: { stat: jest.fn() } }));
jest.mock('react-native-quick-base64', () => ({}));

async function launchWithUrl(platformName, url) {
  jest.replaceProperty(Platform, 'OS', platformName);
  jest.mocked(Linking.getInitialURL).mockResolvedValue(url);
  const files = [];
  incomingFiles.subscribe(file => files.push(file));
  await new Promise(setImmediate);
  return files;
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(FileAccess.stat).mockResolvedValue({ filename: 'DOC-1.bin', size: 300 });
});

it('delivers the file that launched the app', async () => {
  const files = await launchWithUrl('android', 'content://messenger/1');
  expect(files).toMatchObject([{ name: 'DOC-1.bin', sizeBytes: 300 }]);
});

it('delivers a file that arrives while the app runs', async () => {
  const files = await launchWithUrl('android', null);
  const [, handleUrl] = jest.mocked(Linking.addEventListener).mock.calls[0];
  await handleUrl({ url: 'content://messenger/2' });
  expect(files).toHaveLength(1);
});

it('does not repeat the launch file for a second subscriber', async () => {
  await launchWithUrl('android', 'content://messenger/3');
  expect(await launchWithUrl('android', 'content://messenger/3')).toEqual([]);
});

it('reports an unknown size when the provider refuses the query', async () => {
  jest.mocked(FileAccess.stat).mockRejectedValue(new Error('ENOENT'));
  const files = await launchWithUrl('android', 'content://messenger/4');
  expect(files).toMatchObject([{ sizeBytes: null }]);
});

it('ignores a file URL on Android', async () => {
  expect(await launchWithUrl('android', 'file:///data/main.db')).toEqual([]);
});

it('deletes the Inbox copy on iOS', async () => {
  const [file] = await launchWithUrl('ios', 'file:///Documents/Inbox/My%20letter.letter');
  await file.release();
  expect(NativeFiles.unlink).toHaveBeenCalledWith('/Documents/Inbox/My letter.letter');
});

it.each([
  ['ios', 'file:///Shared/original.letter'],
  ['android', 'content://mail/Inbox/5'],
])('keeps the original on %s', async (platformName, url) => {
  const [file] = await launchWithUrl(platformName, url);
  await file.release();
  expect(NativeFiles.unlink).not.toHaveBeenCalled();
});
