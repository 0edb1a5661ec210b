import NativeClipboard from '@react-native-clipboard/clipboard';
import { clipboard } from './clipboard';

jest.mock('@react-native-clipboard/clipboard', () => ({ getString: jest.fn() }));

it.each([
  ['12.5', '12.5'],
  ['null', ''],
])('reads the native text "%s" as "%s"', async (nativeText, expectedText) => {
  NativeClipboard.getString.mockResolvedValue(nativeText);
  expect(await clipboard.getText()).toBe(expectedText);
});
