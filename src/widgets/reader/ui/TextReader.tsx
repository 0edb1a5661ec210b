import { type ReactNode } from 'react';
import { commonLocales, useTranslate } from '../../../shared/i18n';
import { useServices } from '../../../shared/services';
import { useColors } from '../../../shared/theme';
import { Button, LoadingBoundary, LoadingState, MessageState } from '../../../shared/ui';
import { readerLocales } from '../locales';
import { findContentsIndex, locateProgress } from '../model/outlinePositions';
import { useSectionDocument, type TextSource } from '../model/useSectionDocument';
import { useTextNavigation } from '../model/useTextNavigation';
import { ReaderFooter } from './ReaderFooter';
import { ReaderScreen } from './ReaderScreen';
import { ReturnButton } from './ReturnButton';
import { TextSettingsButton } from './TextSettingsButton';

interface SectionErrorStateProps {
  onRetry: () => void;
  onSkip?: () => void;
}

function SectionErrorState({ onRetry, onSkip }: SectionErrorStateProps): ReactNode {
  const t = useTranslate(readerLocales);
  const tCommon = useTranslate(commonLocales);
  return (
    <MessageState icon="interface-essential-file-error" message={t('sectionFailed')}>
      {onSkip && <Button label={t('nextSection')} onPress={onSkip} />}
      <Button variant="secondary" label={tCommon('tryAgain')} onPress={onRetry} />
    </MessageState>
  );
}

/** Reads reflowable text, one section at a time: an EPUB or an article. */
export function TextReader(source: TextSource): ReactNode {
  const { item, outline } = source;
  const t = useTranslate(readerLocales);
  const { HtmlView } = useServices();
  const colors = useColors();
  const navigation = useTextNavigation(item, outline);
  const { sectionIndex, viewport, returnTarget, showTarget } = navigation;
  const document = useSectionDocument(source, sectionIndex);
  const progress = viewport?.progress ?? item.progress ?? 0;
  const fragment = viewport?.fragment ?? '';
  const isLastSection = sectionIndex === outline.sections.length - 1;

  function describePosition(position: {
    progress: number;
    sectionIndex: number;
    fragment: string;
  }): string {
    if (item.readingMinutes !== null) {
      const count = Math.ceil(item.readingMinutes * (1 - position.progress));
      return count === 0 ? t('finished') : t('minutesLeft', { count });
    }
    const contentsIndex = findContentsIndex(outline, position.sectionIndex, position.fragment);
    return contentsIndex >= 0
      ? outline.contents[contentsIndex].title
      : t('partPosition', { number: position.sectionIndex + 1, total: outline.sections.length });
  }

  return (
    <ReaderScreen
      item={item}
      visibleRange={viewport}
      areControlsVisible={navigation.areControlsVisible || document.isError}
      contents={{
        entries: outline.contents,
        currentIndex: findContentsIndex(outline, sectionIndex, fragment),
        onSelect: showTarget,
      }}
      extraAction={<TextSettingsButton />}
      floatingAction={
        returnTarget && (
          <ReturnButton
            onPress={() => showTarget(returnTarget)}
            onDismiss={navigation.clearReturnTarget}
          />
        )
      }
      footer={
        <ReaderFooter
          progress={progress}
          label={describePosition({ progress, sectionIndex, fragment })}
          describeProgress={value =>
            describePosition({ ...locateProgress(outline, value), progress: value, fragment: '' })
          }
          onSeek={value => showTarget(locateProgress(outline, value), { canReturn: true })}
        />
      }
    >
      {document.isPending && <LoadingState />}
      {document.isError && (
        <SectionErrorState
          onRetry={document.refetch}
          onSkip={
            isLastSection
              ? undefined
              : () => showTarget({ sectionIndex: sectionIndex + 1, textOffset: 0 })
          }
        />
      )}
      {document.isSuccess && (
        <LoadingBoundary fallback={<LoadingState />}>
          <HtmlView
            key={sectionIndex}
            ref={navigation.viewRef}
            html={document.data}
            label={item.title}
            backgroundColor={colors.background}
            onMessage={navigation.handleMessage}
          />
        </LoadingBoundary>
      )}
    </ReaderScreen>
  );
}
