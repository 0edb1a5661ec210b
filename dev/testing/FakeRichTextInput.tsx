import type { ReactNode } from 'react';
import { TextInput } from 'react-native';
import type { RichTextInputProps } from '../../src/shared/services';

/** A plain input whose text is the HTML. A test can also fire its 'pasteImages' event. */
export function FakeRichTextInput({
  label,
  initialHtml,
  onChangeHtml,
  onPasteImages,
}: RichTextInputProps): ReactNode {
  const handlers = { onChangeText: onChangeHtml, onPasteImages };
  return <TextInput aria-label={label} defaultValue={initialHtml} {...handlers} />;
}
