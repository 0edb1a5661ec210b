import { Platform } from 'react-native';
import { listUnsupportedExtensions } from './listUnsupportedExtensions';

afterEach(() => jest.restoreAllMocks());

it.each([
  ['ios', '16.7.10', true],
  ['ios', '18.3.2', true],
  ['ios', '18.4', false],
  ['ios', '26.0', false],
  ['android', 24, false],
])('on %s %s, lists Ogg: %s', (system, version, expected) => {
  jest.replaceProperty(Platform, 'OS', system);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
  expect(listUnsupportedExtensions().includes('.ogg')).toBe(expected);
});
