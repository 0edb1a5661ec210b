import { useImperativeHandle, useReducer, useRef, type ReactElement } from 'react';
import { WebView } from 'react-native-webview';
import type { HtmlViewProps } from '../shared/services';

// iOS asks before it loads `html`, under this address.
const DOCUMENT_URL = 'about:blank';

export function HtmlView({
  ref,
  html,
  label,
  backgroundColor,
  onMessage,
}: HtmlViewProps): ReactElement {
  const webViewRef = useRef<WebView>(null);
  const [mountCount, remountWebView] = useReducer((count: number) => count + 1, 0);

  useImperativeHandle(ref, () => ({ postMessage: text => webViewRef.current?.postMessage(text) }));

  return (
    <WebView
      key={mountCount}
      ref={webViewRef}
      source={{ html }}
      accessibilityLabel={label}
      style={{ backgroundColor }}
      onMessage={event => onMessage(event.nativeEvent.data)}
      // The library passes a URL outside `originWhitelist` to `Linking.openURL` without asking.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={({ url }) => url === DOCUMENT_URL}
      onContentProcessDidTerminate={remountWebView}
      onRenderProcessGone={remountWebView}
      allowsLinkPreview={false}
      fraudulentWebsiteWarningEnabled={false}
      dataDetectorTypes={['none']}
      incognito
      // Only Android applies the system's text scale, so documents apply it themselves.
      textZoom={100}
      decelerationRate="normal"
    />
  );
}
