import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { NoteSummary } from '../../../entities/note';
import { useFormatter, useTranslate } from '../../../shared/i18n';
import { createStyleHook, radii, spacing } from '../../../shared/theme';
import { ClampedText, MediaImage, Text, Touchable } from '../../../shared/ui';
import { noteBrowserLocales } from '../locales';

interface NoteRowProps {
  note: NoteSummary;
  onOpen: () => void;
  /** A shortcut: the editor offers the same actions. */
  onOpenMenu: () => void;
}

export function NoteRow({ note, onOpen, onOpenMenu }: NoteRowProps): ReactNode {
  const t = useTranslate(noteBrowserLocales);
  const styles = useStyles();
  const timestamp = useFormatter().formatTimestamp(note.updatedAt);
  const title = note.title || t('photoNote');
  return (
    <Touchable
      label={[title, note.excerpt, timestamp].filter(Boolean).join(', ')}
      onPress={onOpen}
      onLongPress={onOpenMenu}
      style={styles.root}
      pressedStyle={styles.pressed}
    >
      <View style={styles.labels}>
        <ClampedText variant="button" numberOfLines={note.excerpt === '' ? 2 : 1}>
          {title}
        </ClampedText>
        {note.excerpt !== '' && (
          <ClampedText variant="small" color="secondaryText" numberOfLines={2}>
            {note.excerpt}
          </ClampedText>
        )}
        <Text variant="metadata" color="secondaryText">{`[${timestamp}]`}</Text>
      </View>
      {note.thumbnailPath !== null && (
        <MediaImage path={note.thumbnailPath} style={styles.thumbnail} />
      )}
    </Touchable>
  );
}

const useStyles = createStyleHook(colors => ({
  root: {
    flexDirection: 'row',
    gap: spacing.md,
    marginHorizontal: -spacing.gutter,
    paddingHorizontal: spacing.gutter,
    paddingVertical: 10,
  },
  pressed: { backgroundColor: colors.fill },
  labels: { flex: 1, gap: 1 },
  thumbnail: { width: 56, height: 56, borderRadius: radii.control },
}));
