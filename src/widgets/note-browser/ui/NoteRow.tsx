import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { NoteSummary } from '../../../entities/note';
import { useFormatter, useTranslate } from '../../../shared/i18n';
import { radii } from '../../../shared/theme';
import { ClampedText, HighlightedText, MediaImage, Text, TouchableRow } from '../../../shared/ui';
import { noteBrowserLocales } from '../locales';

interface NoteRowProps {
  note: NoteSummary;
  searchText: string;
  onOpen: (noteId: string) => void;
  /** A shortcut: the editor offers the same actions. */
  onOpenMenu: (note: NoteSummary) => void;
}

export const NoteRow = memo(function NoteRow({
  note,
  searchText,
  onOpen,
  onOpenMenu,
}: NoteRowProps): ReactNode {
  const t = useTranslate(noteBrowserLocales);
  const timestamp = useFormatter().formatTimestamp(note.updatedAt);
  const title = note.title || t('photoNote');
  return (
    <TouchableRow
      label={[title, note.excerpt, timestamp].filter(Boolean).join(', ')}
      onPress={() => onOpen(note.id)}
      onLongPress={() => onOpenMenu(note)}
    >
      <View style={styles.labels}>
        <ClampedText variant="button" numberOfLines={note.excerpt === '' ? 2 : 1}>
          <HighlightedText text={title} searchText={searchText} />
        </ClampedText>
        {note.excerpt !== '' && (
          <ClampedText variant="small" color="secondaryText" numberOfLines={2}>
            <HighlightedText text={note.excerpt} searchText={searchText} />
          </ClampedText>
        )}
        <Text variant="metadata" color="secondaryText">{`[${timestamp}]`}</Text>
      </View>
      {note.thumbnailPath !== null && (
        <MediaImage path={note.thumbnailPath} style={styles.thumbnail} />
      )}
    </TouchableRow>
  );
});

const styles = StyleSheet.create({
  labels: { flex: 1, gap: 1 },
  thumbnail: { width: 56, height: 56, borderRadius: radii.control },
});
