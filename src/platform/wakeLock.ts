import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';
import type { WakeLock } from '../shared/services';

// The library has one flag and no reference count.
let lockCount = 0;

export const wakeLock: WakeLock = {
  acquireLock() {
    lockCount += 1;
    activateKeepAwake();
    return () => {
      lockCount -= 1;
      if (lockCount === 0) deactivateKeepAwake();
    };
  },
};
