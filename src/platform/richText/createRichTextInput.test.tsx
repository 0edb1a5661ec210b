import { render } from '@testing-library/react-native';
import { createRef } from 'react';
import { EnrichedTextInput } from 'react-native-enriched-html';
import { createRichTextInput } from './createRichTextInput';

jest.mock('react-native-enriched-html', () => ({ EnrichedTextInput: jest.fn(() => null) }));

const INITIAL_HTML = '<html><p>stored</p></html>';
const EMPTY_HTML = '<html>\n<p></p>\n</html>';
const RichTextInput = createRichTextInput(uri => ({ name: uri }));

function getNativeProps() {
  return jest.mocked(EnrichedTextInput).mock.lastCall[0];
}

function renderInput() {
  const props = { ref: createRef(), initialHtml: INITIAL_HTML, onChangeHtml: jest.fn() };
  return { props, ...render(<RichTextInput {...props} />) };
}

it('ignores the empty document reported before loading', () => {
  const { props } = renderInput();
  getNativeProps().onChangeHtml({ nativeEvent: { value: EMPTY_HTML } });
  expect(props.onChangeHtml).not.toHaveBeenCalled();
});

it('reports a document that the user emptied', () => {
  const { props } = renderInput();
  getNativeProps().onFocus();
  getNativeProps().onChangeHtml({ nativeEvent: { value: EMPTY_HTML } });
  expect(props.onChangeHtml).toHaveBeenCalledWith(EMPTY_HTML);
});

it('reports a checkbox ticked without focus', () => {
  const { props } = renderInput();
  const value = '<html><ul data-type="checkbox"><li checked>a</li></ul></html>';
  getNativeProps().onChangeHtml({ nativeEvent: { value } });
  expect(props.onChangeHtml).toHaveBeenCalledWith(value);
});

it('ignores a later initialHtml', () => {
  const { props, rerender } = renderInput();
  rerender(<RichTextInput {...props} initialHtml="" />);
  expect(getNativeProps().defaultValue).toBe(INITIAL_HTML);
});

it('starts a checklist unticked', () => {
  const { props } = renderInput();
  const editor = { focus: jest.fn(), toggleCheckboxList: jest.fn() };
  getNativeProps().ref.current = editor;
  props.ref.current.toggleFormat('checklist');
  expect(editor.toggleCheckboxList).toHaveBeenCalledWith(false);
});
