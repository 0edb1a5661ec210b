import { TurboModuleRegistry } from 'react-native';

it('reads the monotonic time from the native clock that counts sleep', async () => {
  const nativeModules = { MonotonicClock: { getTime: () => 86_400_000 } };
  jest.spyOn(TurboModuleRegistry, 'getEnforcing').mockImplementation(name => nativeModules[name]);
  const { clock } = await import('./clock');
  expect(clock.getMonotonicTime()).toBe(86_400_000);
});
