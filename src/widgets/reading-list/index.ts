export { useReadingStatus } from './model/useReadingStatus';
export { ReadingListScreen, type ReadingCellProps } from './ui/ReadingListScreen';
