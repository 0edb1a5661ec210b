import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  getPercentRead,
  useBookmarks,
  type Bookmark,
  type ReadingItem,
} from '../../../entities/reading-item';
import { commonLocales, useTranslate } from '../../../shared/i18n';
import { spacing } from '../../../shared/theme';
import {
  ActionRow,
  ClampedText,
  Icon,
  IconButton,
  MessageState,
  QueryContent,
  Text,
  useToast,
  VirtualList,
} from '../../../shared/ui';
import { readerLocales } from '../locales';

interface BookmarkRowProps {
  position: string;
  excerpt: string;
  onPress: () => void;
  onRemove: () => void;
}

function BookmarkRow({ position, excerpt, onPress, onRemove }: BookmarkRowProps): ReactNode {
  const t = useTranslate(readerLocales);
  return (
    <ActionRow
      label={[position, excerpt].filter(Boolean).join(', ')}
      onPress={onPress}
      action={
        <IconButton
          icon="trash"
          color="secondaryText"
          label={t('removeBookmarkAt', { position })}
          onPress={onRemove}
        />
      }
      style={styles.content}
    >
      <Icon name="bookmark" />
      <View style={styles.labels}>
        <Text variant="rowTitle">{position}</Text>
        {excerpt !== '' && (
          <ClampedText variant="small" color="secondaryText" numberOfLines={3}>
            {excerpt}
          </ClampedText>
        )}
      </View>
    </ActionRow>
  );
}

interface BookmarkListProps {
  item: ReadingItem;
  onSelect: (bookmark: Bookmark) => void;
}

export function BookmarkList({ item, onSelect }: BookmarkListProps): ReactNode {
  const t = useTranslate(readerLocales);
  const tCommon = useTranslate(commonLocales);
  const { showToast } = useToast();
  const { query, addBookmark, deleteBookmark } = useBookmarks(item.id);

  const describePosition = ({ sectionIndex, progress }: Bookmark): string =>
    item.format === 'pdf'
      ? t('page', { number: sectionIndex + 1 })
      : t('percent', { percent: getPercentRead(progress) });

  function removeBookmark(bookmark: Bookmark): void {
    deleteBookmark(bookmark.id);
    showToast({
      message: t('bookmarkRemoved'),
      action: { label: tCommon('undo'), onPress: () => addBookmark(bookmark) },
    });
  }

  if (query.data?.length === 0) {
    return <MessageState icon="content-files-open-book" message={t('noBookmarks')} />;
  }
  return (
    <QueryContent query={query}>
      {bookmarks => (
        <VirtualList
          items={bookmarks}
          getKey={({ id }) => id}
          renderItem={bookmark => (
            <BookmarkRow
              position={describePosition(bookmark)}
              excerpt={bookmark.excerpt}
              onPress={() => onSelect(bookmark)}
              onRemove={() => removeBookmark(bookmark)}
            />
          )}
        />
      )}
    </QueryContent>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'flex-start', paddingVertical: spacing.md },
  labels: { flex: 1 },
});
