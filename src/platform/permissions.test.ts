import { check, request } from 'react-native-permissions';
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
