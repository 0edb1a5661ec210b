import { unlink } from '@dr.pogodin/react-native-fs';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { photoPicker } from './photoPicker';

jest.mock('@dr.pogodin/react-native-fs', () => ({ unlink: jest.fn() }));
jest.mock('react-native-file-access', () => ({}));
jest.mock('react-native-quick-base64', () => ({}));
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));

const ASSETS = [{ uri: 'file:///cache/1.jpg' }, { uri: 'file:///cache/2.jpg' }];

function pickPhotos(response: object, maxCount = 1) {
  jest.mocked(launchImageLibrary).mockResolvedValue(response);
  return photoPicker.pickPhotos({ maxCount, maxDimension: 2048 });
}

beforeEach(() => {
  jest.resetAllMocks();
});

it('returns no photos on cancellation', async () => {
  expect(await pickPhotos({ didCancel: true })).toEqual([]);
});

it('returns null when the camera is cancelled', async () => {
  jest.mocked(launchCamera).mockResolvedValue({ didCancel: true });
  expect(await photoPicker.takePhoto({ maxDimension: 2048 })).toBeNull();
});

it.each(['camera_unavailable', 'permission', 'others'])('rejects on error %s', async errorCode => {
  await expect(pickPhotos({ errorCode })).rejects.toThrow(errorCode);
});

it('rejects a maxCount of 0', async () => {
  await expect(pickPhotos({ assets: ASSETS }, 0)).rejects.toThrow(RangeError);
});

it('limits both dimensions natively', async () => {
  await pickPhotos({ assets: ASSETS });
  expect(launchImageLibrary).toHaveBeenCalledWith(
    expect.objectContaining({ maxWidth: 2048, maxHeight: 2048 }),
  );
});

it('gives a converted photo its new extension', async () => {
  const [photo] = await pickPhotos({ assets: [{ ...ASSETS[0], fileName: 'Beach.heic' }] });
  expect(photo.name).toBe('Beach.jpg');
});

it('returns at most maxCount photos', async () => {
  expect(await pickPhotos({ assets: ASSETS })).toHaveLength(1);
});

it('deletes the copies beyond maxCount', async () => {
  await pickPhotos({ assets: ASSETS });
  expect(jest.mocked(unlink).mock.calls).toEqual([['/cache/2.jpg']]);
});
