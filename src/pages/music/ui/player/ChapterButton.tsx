import findLastIndex from 'lodash-es/findLastIndex';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Chapter } from '../../../../entities/track';
import { usePlaybackState, usePlayer } from '../../../../features/play-audio';
import { useTranslate } from '../../../../shared/i18n';
import { formatDuration } from '../../../../shared/lib';
import { spacing } from '../../../../shared/theme';
import { Chip, ListSheet, RadioRow } from '../../../../shared/ui';
import { musicLocales } from '../../locales';

// A player can land slightly before the position that it was asked to seek to.
const SEEK_TOLERANCE_SEC = 0.25;

/** Names the current chapter, and opens the list of chapters. Renders nothing without chapters. */
export function ChapterButton({ chapters }: { chapters: Chapter[] }): ReactNode {
  const t = useTranslate(musicLocales);
  const player = usePlayer();
  const [isOpen, setIsOpen] = useState(false);
  const currentIndex = usePlaybackState(({ positionSec }) =>
    Math.max(
      0,
      findLastIndex(chapters, ({ startSec }) => startSec <= positionSec + SEEK_TOLERANCE_SEC),
    ),
  );
  if (chapters.length < 2) return null;

  const titles = chapters.map(
    ({ title }, index) => title || t('chapterNumber', { number: index + 1 }),
  );

  function selectChapter(startSec: number): void {
    setIsOpen(false);
    player.seekTo(startSec);
  }

  return (
    <View style={styles.root}>
      <Chip
        icon="book-open"
        label={titles[currentIndex]}
        accessibilityLabel={`${t('chapters')}, ${titles[currentIndex]}`}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ListSheet
          title={t('chapters')}
          onClose={() => setIsOpen(false)}
          items={chapters}
          renderItem={({ startSec }, index) => (
            <RadioRow
              title={titles[index]}
              subtitle={formatDuration(startSec)}
              isSelected={index === currentIndex}
              onPress={() => selectChapter(startSec)}
            />
          )}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  root: { alignItems: 'flex-start', paddingTop: spacing.xs },
});
