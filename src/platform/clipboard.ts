import NativeClipboard from '@react-native-clipboard/clipboard';
import type { Clipboard } from '../shared/services';

export const clipboard: Clipboard = {
  async getText() {
    const text = await NativeClipboard.getString();
    // On Android the library stringifies the null text of a copied image or file.
    return text === 'null' ? '' : text;
  },
  setText: text => NativeClipboard.setString(text),
};
