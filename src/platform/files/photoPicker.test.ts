import { getFSInfo, moveFile, readFile, unlink } from '@dr.pogodin/react-native-fs';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { DiskFullError, ImageDecodeError } from '../../shared/services';
import { photoPicker } from './photoPicker';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  getFSInfo: jest.fn(),
  moveFile: jest.fn(),
  readFile: jest.fn(),
  unlink: jest.fn(),
}));
jest.mock('react-native-file-access', () => ({}));
jest.mock('react-native-quick-base64', () => jest.requireActual('base64-js'));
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
  getFSInfo.mockResolvedValue({ freeSpace: 1e9 });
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

it('reports a copy that did not fit as a full disk', async () => {
  const response = { errorCode: 'others', errorMessage: 'write failed: ENOSPC' };
  await expect(pickPhotos(response)).rejects.toThrow(DiskFullError);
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

describe('an original photo', () => {
  const ASSET = { ...ASSETS[0], originalUri: 'file:///cache/0.heic', fileName: 'Beach.heic' };

  async function pickOriginalPhoto(asset = ASSET) {
    launchImageLibrary.mockResolvedValue({ assets: [asset] });
    return (await photoPicker.pickOriginalPhotos({ maxCount: 1, maxDimension: 2048 }))[0];
  }

  it('is requested without conversion', async () => {
    await pickOriginalPhoto();
    expect(launchImageLibrary).toHaveBeenCalledWith(
      expect.objectContaining({ assetRepresentationMode: 'current', includeOriginal: true }),
    );
  });

  it('keeps its extension', async () => {
    expect((await pickOriginalPhoto()).name).toBe('Beach.heic');
  });

  it('copies the unconverted file', async () => {
    await (await pickOriginalPhoto()).copyTo('/media/a');
    expect(moveFile).toHaveBeenCalledWith('/cache/0.heic', '/media/a');
  });

  it('reads the converted file as its reduced copy', async () => {
    readFile.mockImplementation(async path => ({ '/cache/1.jpg': 'AQI=' })[path]);
    expect(await (await pickOriginalPhoto()).readReducedCopy()).toEqual(Uint8Array.of(1, 2));
  });

  it('has no reduced copy if Android failed to decode it', async () => {
    const photo = await pickOriginalPhoto({ ...ASSET, uri: ASSET.originalUri });
    await expect(photo.readReducedCopy()).rejects.toThrow(ImageDecodeError);
  });

  it('deletes both files on release', async () => {
    await (await pickOriginalPhoto()).release();
    expect(unlink.mock.calls).toEqual([['/cache/0.heic'], ['/cache/1.jpg']]);
  });

  it('is refused if the library returns only a converted file', async () => {
    await expect(pickOriginalPhoto(ASSETS[0])).rejects.toThrow('has no originalUri');
  });
});
