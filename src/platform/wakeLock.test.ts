import { deactivateKeepAwake } from '@sayem314/react-native-keep-awake';
import { wakeLock } from './wakeLock';

jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));

it('keeps the screen on until the last lock is released', () => {
  const [releaseFirstLock, releaseSecondLock] = [wakeLock.acquireLock(), wakeLock.acquireLock()];
  releaseFirstLock();
  expect(deactivateKeepAwake).not.toHaveBeenCalled();
  releaseSecondLock();
  expect(deactivateKeepAwake).toHaveBeenCalled();
});
