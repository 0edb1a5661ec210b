import { Platform } from 'react-native';
import { check, PERMISSIONS, request, requestMultiple } from 'react-native-permissions';
import { permissions } from './permissions';

jest.mock('react-native-permissions', () => jest.requireActual('react-native-permissions/mock'));

describe.each([
  ['granted', 'granted'],
  ['limited', 'granted'],
  ['denied', 'requestable'],
  ['blocked', 'blocked'],
  ['unavailable', 'unavailable'],
] as const)('native status %s', (nativeStatus, expected) => {
  it(`is ${expected} from a check`, async () => {
    jest.mocked(check).mockResolvedValue(nativeStatus);
    expect(await permissions.getStatus('camera')).toBe(expected);
  });

  it(`is ${expected} from a request`, async () => {
    jest.mocked(request).mockResolvedValue(nativeStatus);
    expect(await permissions.requestPermission('camera')).toBe(expected);
  });
});

describe('location on Android', () => {
  const { ACCESS_COARSE_LOCATION, ACCESS_FINE_LOCATION } = PERMISSIONS.ANDROID;

  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
    jest
      .mocked(requestMultiple<[typeof ACCESS_FINE_LOCATION, typeof ACCESS_COARSE_LOCATION]>)
      .mockResolvedValue({ [ACCESS_FINE_LOCATION]: 'denied', [ACCESS_COARSE_LOCATION]: 'granted' });
  });

  it('requests both accuracies in one prompt', async () => {
    await permissions.requestPermission('location');
    expect(requestMultiple).toHaveBeenCalledWith([ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION]);
  });

  it('is granted with an approximate position only', async () => {
    expect(await permissions.requestPermission('location')).toBe('granted');
  });
});
