import {
  useEffectEvent,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  type ReactNode,
} from 'react';
import type { HtmlViewProps } from '../../../src/shared/services';

// It precedes the document's own content, as the native bridge does.
const BRIDGE_SCRIPT = `<script>
  window.ReactNativeWebView = { postMessage: text => parent.postMessage(text, '*') };
</script>`;

export default function BrowserHtmlView({
  ref,
  html,
  label,
  backgroundColor,
  onMessage,
}: HtmlViewProps): ReactNode {
  const frameRef = useRef<HTMLIFrameElement>(null);

  useImperativeHandle(ref, () => ({
    postMessage: text => frameRef.current?.contentWindow?.postMessage(text, '*'),
  }));

  const handleMessage = useEffectEvent(({ source, data }: MessageEvent<string>) => {
    if (source === frameRef.current?.contentWindow) onMessage(data);
  });
  useLayoutEffect(() => {
    const listener = (event: MessageEvent<string>): void => handleMessage(event);
    window.addEventListener('message', listener);
    return () => window.removeEventListener('message', listener);
  }, []);

  return (
    <iframe
      ref={frameRef}
      title={label}
      sandbox="allow-scripts"
      srcDoc={html.replace('<head>', `<head>${BRIDGE_SCRIPT}`)}
      style={{ flex: 1, minHeight: 0, border: 0, backgroundColor }}
    />
  );
}
