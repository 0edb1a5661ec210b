import type { ReactNode } from 'react';
import { useBookmarks, type Bookmark } from '../../../entities/reading-item';
import { useTranslate } from '../../../shared/i18n';
import { IconButton } from '../../../shared/ui';
import { readerLocales } from '../locales';

/** What is on screen: from `textOffset` up to, but not including, `endOffset`. */
export interface VisibleRange extends Omit<Bookmark, 'id'> {
  endOffset: number;
}

interface BookmarkButtonProps {
  itemId: string;
  visibleRange: VisibleRange | null;
}

function isInRange({ sectionIndex, textOffset }: Bookmark, range: VisibleRange): boolean {
  return (
    sectionIndex === range.sectionIndex &&
    textOffset >= range.textOffset &&
    textOffset < range.endOffset
  );
}

export function BookmarkButton({ itemId, visibleRange }: BookmarkButtonProps): ReactNode {
  const t = useTranslate(readerLocales);
  const { query, addBookmark, deleteBookmark } = useBookmarks(itemId);
  const visibleBookmark =
    visibleRange && query.data?.find(bookmark => isInRange(bookmark, visibleRange));

  function toggleBookmark(): void {
    if (visibleBookmark) deleteBookmark(visibleBookmark.id);
    else if (visibleRange) addBookmark(visibleRange);
  }

  return (
    <IconButton
      icon="bookmark"
      label={t(visibleBookmark ? 'removeBookmark' : 'addBookmark')}
      isSelected={Boolean(visibleBookmark)}
      isDisabled={visibleRange === null}
      onPress={toggleBookmark}
    />
  );
}
