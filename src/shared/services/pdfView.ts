import type { Ref } from 'react';

export interface PdfViewHandle {
  showPage(pageNumber: number): void;
}

/** A scrolling, zoomable PDF that fills its parent. Page numbers start at 1. */
export interface PdfViewProps {
  ref?: Ref<PdfViewHandle>;
  /** Absolute path with an ASCII file name. */
  path: string;
  /** Read once, on mount. */
  initialPageNumber: number;
  password?: string;
  backgroundColor: string;
  /** Also called once when the document has loaded. */
  onPageChange: (pageNumber: number, pageCount: number) => void;
  onLinkPress: (url: string) => void;
  /** 'password' means that `password` is missing or incorrect. */
  onError: (reason: 'password' | 'damaged') => void;
}
