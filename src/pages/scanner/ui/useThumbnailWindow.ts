import { useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

// About one screen of the page grid.
const BATCH_PAGE_COUNT = 12;

interface ThumbnailWindow {
  isInWindow: (pageIndex: number) => boolean;
  handleScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
}

/** Selects the pages near the scroll position, because the sortable grid mounts all its cells. */
export function useThumbnailWindow(pageCount: number): ThumbnailWindow {
  const [topBatchIndex, setTopBatchIndex] = useState(0);
  return {
    isInWindow(pageIndex) {
      const batchOffset = Math.floor(pageIndex / BATCH_PAGE_COUNT) - topBatchIndex;
      return batchOffset >= -1 && batchOffset <= 2;
    },
    handleScroll({ nativeEvent: { contentOffset, contentSize } }) {
      const topPageIndex = (pageCount * contentOffset.y) / contentSize.height;
      setTopBatchIndex(Math.floor(topPageIndex / BATCH_PAGE_COUNT));
    },
  };
}
