export { insertOutline } from './model/outlineRepository';
export {
  getPercentRead,
  getReaderRoute,
  type Bookmark,
  type ContentsEntry,
  type ReadingFile,
  type ReadingItem,
  type ReadingKind,
  type ReadingOutline,
  type ReadingPosition,
  type SectionContent,
} from './model/readingItem';
export {
  hasFingerprint,
  insertReadingItem,
  saveReadingPosition,
  searchReadingItems,
} from './model/readingItemRepository';
export {
  READING_ITEMS_RESOURCE,
  useBookmarks,
  useDeleteReadingItem,
  useReadingItem,
  useReadingItemCount,
  useReadingItems,
  useReadingOutline,
  useRenameReadingItem,
  useSaveReadingPosition,
} from './model/readingQueries';
