import { createElement, useImperativeHandle, useState, type ReactNode } from 'react';
import type { HtmlViewProps } from '../../src/shared/services';

/** A host element that keeps its props, and what was posted to it as `postedMessages`. */
export function FakeHtmlView({ ref, ...props }: HtmlViewProps): ReactNode {
  const [postedMessages] = useState<string[]>([]);
  useImperativeHandle(ref, () => ({ postMessage: text => postedMessages.push(text) }));
  return createElement('HtmlView', { ...props, postedMessages, testID: 'html-view' });
}
