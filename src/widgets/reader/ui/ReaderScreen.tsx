import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ReadingItem } from '../../../entities/reading-item';
import { useTranslate } from '../../../shared/i18n';
import { useWakeLock } from '../../../shared/navigation';
import { IconButton, Screen, useBackHandler } from '../../../shared/ui';
import { readerLocales } from '../locales';
import { useIsIdle } from '../model/useIsIdle';
import { BookmarkButton, type VisibleRange } from './BookmarkButton';
import type { ContentsListProps } from './ContentsList';
import { ContentsPanel } from './ContentsPanel';

// Long enough for a slow page, without draining the battery of a reader who fell asleep.
const WAKE_LOCK_TIMEOUT_MS = 600_000;

interface ReaderScreenProps {
  item: ReadingItem;
  visibleRange: VisibleRange | null;
  contents: ContentsListProps;
  footer: ReactNode;
  children: ReactNode;
  areControlsVisible?: boolean;
  extraAction?: ReactNode;
  floatingAction?: ReactNode;
}

/** What every format shares: the header, bookmarks, contents and the wake lock. */
export function ReaderScreen({
  item,
  visibleRange,
  contents,
  footer,
  children,
  areControlsVisible = true,
  extraAction,
  floatingAction,
}: ReaderScreenProps): ReactNode {
  const t = useTranslate(readerLocales);
  const [isPanelOpen, setIsPanelOpen] = useState(false);
  const closePanel = (): void => setIsPanelOpen(false);
  useBackHandler(isPanelOpen, closePanel);
  useWakeLock(!useIsIdle(visibleRange?.progress, WAKE_LOCK_TIMEOUT_MS));

  const actions = (
    <>
      <BookmarkButton itemId={item.id} visibleRange={visibleRange} />
      {extraAction}
      <IconButton
        icon="bulletlist"
        label={t(contents.entries.length > 0 ? 'contentsAndBookmarks' : 'bookmarks')}
        onPress={() => setIsPanelOpen(true)}
      />
    </>
  );

  return (
    <Screen
      title={item.title}
      isUserTitle
      layout="fullBleed"
      bottomBar={areControlsVisible && !isPanelOpen && footer}
      {...(isPanelOpen
        ? { backButton: 'close', onBack: closePanel }
        : { actions: areControlsVisible && actions, floatingAction })}
    >
      <View
        aria-hidden={isPanelOpen}
        style={[styles.content, isPanelOpen && styles.coveredContent]}
      >
        {children}
      </View>
      {isPanelOpen && (
        <ContentsPanel
          {...contents}
          item={item}
          onSelect={target => {
            closePanel();
            contents.onSelect(target);
          }}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 }, coveredContent: { opacity: 0 } });
