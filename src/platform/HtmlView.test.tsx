import { act, render } from '@testing-library/react-native';
import { useEffect } from 'react';
import { WebView } from 'react-native-webview';
import { HtmlView } from './HtmlView';

jest.mock('react-native-webview', () => ({ WebView: jest.fn() }));

function renderHtmlView() {
  const onMessage = jest.fn();
  const onMount = jest.fn();
  jest.mocked(WebView).mockImplementation(function MockWebView() {
    useEffect(() => onMount(), []);
    return null;
  });
  render(<HtmlView html="<head>" label="Book" backgroundColor="#FFFFFF" onMessage={onMessage} />);
  return { nativeProps: jest.mocked(WebView).mock.lastCall[0], onMessage, onMount };
}

it.each([
  ['about:blank', true],
  ['https://example.invalid/', false],
  ['tel:123', false],
])('answers a navigation to %s with %s', (url, expected) => {
  expect(renderHtmlView().nativeProps.onShouldStartLoadWithRequest({ url })).toBe(expected);
});

it('passes on the text of a message', () => {
  const { nativeProps, onMessage } = renderHtmlView();
  nativeProps.onMessage({ nativeEvent: { data: 'text' } });
  expect(onMessage).toHaveBeenCalledWith('text');
});

it.each(['onContentProcessDidTerminate', 'onRenderProcessGone'])('remounts after %s', eventName => {
  const { nativeProps, onMount } = renderHtmlView();
  act(() => nativeProps[eventName]({ nativeEvent: {} }));
  expect(onMount).toHaveBeenCalledTimes(2);
});
