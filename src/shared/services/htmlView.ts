import type { Ref } from 'react';

export interface HtmlViewHandle {
  /** Delivers `text` as a `message` event, which a capturing listener on `window` receives. */
  postMessage(text: string): void;
}

/**
 * A web view that fills its parent and never navigates away from `html`. It loads `html` again
 * if the system ends its process. It blocks no subresources: that is up to the document.
 */
export interface HtmlViewProps {
  ref?: Ref<HtmlViewHandle>;
  /** A whole document, with a `<head>` tag. */
  html: string;
  label: string;
  backgroundColor: string;
  /** Receives what the document passes to `window.ReactNativeWebView.postMessage`. */
  onMessage: (text: string) => void;
}
