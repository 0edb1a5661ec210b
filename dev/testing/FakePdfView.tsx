import { createElement, type ReactNode } from 'react';
import type { PdfViewProps } from '../../src/shared/services';

/** A host element that keeps its props, so that a test can read them and fire its events. */
export function FakePdfView(props: PdfViewProps): ReactNode {
  return createElement('PdfView', { ...props, ref: undefined, testID: 'pdf-view' });
}
