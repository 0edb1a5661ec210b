import NativeClipboard from '@react-native-clipboard/clipboard';
import type { Clipboard } from '../shared/services';

export const clipboard: Clipboard = {
  getText: () => NativeClipboard.getString(),
  setText: text => NativeClipboard.setString(text),
};
