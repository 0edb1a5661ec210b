import { useRef, useState, type ReactNode } from 'react';
import {
  useSaveReadingPosition,
  type ReadingItem,
  type ReadingPosition,
} from '../../../entities/reading-item';
import { useTranslate } from '../../../shared/i18n';
import type { PdfViewHandle } from '../../../shared/services';
import { LoadingBoundary, LoadingState, PdfReader } from '../../../shared/ui';
import { readerLocales } from '../locales';
import { ReaderFooter } from './ReaderFooter';
import { ReaderScreen } from './ReaderScreen';

interface PagePosition extends ReadingPosition {
  pageCount: number;
}

interface PageFooterProps {
  position: PagePosition;
  onSelectPage: (pageNumber: number) => void;
}

function PageFooter({
  position: { progress, pageCount },
  onSelectPage,
}: PageFooterProps): ReactNode {
  const t = useTranslate(readerLocales);
  const getPageNumber = (value: number): number => Math.max(1, Math.round(value * pageCount));
  const describeProgress = (value: number): string =>
    t('pagePosition', { number: getPageNumber(value), total: pageCount });
  return (
    <ReaderFooter
      progress={progress}
      label={describeProgress(progress)}
      describeProgress={describeProgress}
      onSeek={value => onSelectPage(getPageNumber(value))}
    />
  );
}

/** Reads a PDF. Each of its pages is a section. */
export function PagedReader({ item }: { item: ReadingItem }): ReactNode {
  const viewRef = useRef<PdfViewHandle>(null);
  const savePosition = useSaveReadingPosition(item.id);
  const [initialPageNumber] = useState(item.sectionIndex + 1);
  const [position, setPosition] = useState<PagePosition | null>(null);
  const showPage = (pageNumber: number): void => viewRef.current?.showPage(pageNumber);

  function updatePosition(pageNumber: number, pageCount: number): void {
    const newPosition = {
      sectionIndex: pageNumber - 1,
      textOffset: 0,
      progress: pageNumber / pageCount,
    };
    setPosition({ ...newPosition, pageCount });
    savePosition(newPosition);
  }

  return (
    <ReaderScreen
      item={item}
      visibleRange={position && { ...position, endOffset: 1, excerpt: '' }}
      contents={{
        entries: [],
        currentIndex: -1,
        onSelect: target => showPage(target.sectionIndex + 1),
      }}
      footer={position && <PageFooter position={position} onSelectPage={showPage} />}
    >
      <LoadingBoundary fallback={<LoadingState />}>
        <PdfReader
          ref={viewRef}
          path={item.path}
          initialPageNumber={initialPageNumber}
          onPageChange={updatePosition}
        />
      </LoadingBoundary>
    </ReaderScreen>
  );
}
