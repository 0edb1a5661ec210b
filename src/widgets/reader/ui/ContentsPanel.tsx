import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ReadingItem } from '../../../entities/reading-item';
import { useTranslate } from '../../../shared/i18n';
import { createStyleHook, spacing } from '../../../shared/theme';
import { SegmentedControl } from '../../../shared/ui';
import { readerLocales } from '../locales';
import { BookmarkList } from './BookmarkList';
import { ContentsList, type ContentsListProps } from './ContentsList';

const TABS = ['contents', 'bookmarks'] as const;

/** Covers the text, which stays mounted so that it keeps its position. */
export function ContentsPanel({
  item,
  ...listProps
}: ContentsListProps & { item: ReadingItem }): ReactNode {
  const t = useTranslate(readerLocales);
  const styles = useStyles();
  const hasContents = listProps.entries.length > 0;
  const [tab, setTab] = useState<(typeof TABS)[number]>(hasContents ? 'contents' : 'bookmarks');

  return (
    <View style={[StyleSheet.absoluteFill, styles.root]}>
      {hasContents && (
        <View style={styles.tabs}>
          <SegmentedControl
            role="tab"
            label={t('contentsAndBookmarks')}
            values={TABS}
            selectedValue={tab}
            getLabel={value => t(value)}
            onChange={setTab}
          />
        </View>
      )}
      {tab === 'contents' ? (
        <ContentsList {...listProps} />
      ) : (
        <BookmarkList
          item={item}
          onSelect={({ sectionIndex, textOffset }) =>
            listProps.onSelect({ sectionIndex, textOffset })
          }
        />
      )}
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  root: { backgroundColor: colors.background },
  tabs: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
}));
