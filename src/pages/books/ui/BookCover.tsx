import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ReadingItem } from '../../../entities/reading-item';
import { createStyleHook, radii, spacing } from '../../../shared/theme';
import { MediaImage, Text } from '../../../shared/ui';

const COVER_ASPECT_RATIO = 0.68;
const SPINE_WIDTH = 5;

/** The book's own cover, or one drawn from its title. */
export function BookCover({
  item: { coverPath, title, format },
}: {
  item: ReadingItem;
}): ReactNode {
  const styles = useStyles();
  if (coverPath !== null)
    return <MediaImage path={coverPath} style={[styles.frame, styles.image]} />;

  // Varies the shelf, while each book keeps its look.
  const isInverted = title.length % 3 === 2;
  const color = isInverted ? 'background' : 'text';
  return (
    <View aria-hidden style={[styles.frame, styles.drawing, isInverted && styles.invertedDrawing]}>
      <View style={styles.spine} />
      <View style={styles.labels}>
        <Text variant="smallStrong" color={color} numberOfLines={5} allowFontScaling={false}>
          {title}
        </Text>
        <Text variant="metadata" color={color} allowFontScaling={false}>
          {format.toUpperCase()}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  frame: {
    width: '100%',
    aspectRatio: COVER_ASPECT_RATIO,
    overflow: 'hidden',
    borderRadius: radii.thumbnail,
    borderTopRightRadius: radii.control,
    borderBottomRightRadius: radii.control,
  },
  image: { borderWidth: 1, borderColor: colors.strongFill },
  drawing: { flexDirection: 'row', backgroundColor: colors.strongFill },
  invertedDrawing: { backgroundColor: colors.text },
  spine: { width: SPINE_WIDTH, backgroundColor: colors.decoration },
  labels: {
    flex: 1,
    justifyContent: 'space-between',
    paddingVertical: spacing.md,
    paddingLeft: spacing.sm,
    paddingRight: spacing.xs,
  },
}));
