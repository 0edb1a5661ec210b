import { createSodiumBox } from './createSodiumBox';

// Importing the library installs its JSI functions synchronously.
export const publicKeyBox = createSodiumBox(
  () => import('react-native-libsodium'),
  'crypto_box_open_easy failed',
);
