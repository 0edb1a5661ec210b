import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../shared/theme';
import { BlockMeter, ClampedText, Text, Touchable } from '../../../shared/ui';
import { useReadingStatus, type ReadingCellProps } from '../../../widgets/reading-list';
import { BookCover } from './BookCover';

export function BookCell({ item, menuButton, onOpen, onOpenMenu }: ReadingCellProps): ReactNode {
  const status = useReadingStatus(item);
  return (
    <View>
      <Touchable
        label={[item.title, item.author, status].filter(Boolean).join(', ')}
        onPress={onOpen}
        onLongPress={onOpenMenu}
      >
        <BookCover item={item} />
        <BlockMeter
          fraction={item.progress ?? 0}
          blockCount={10}
          blockHeight={5}
          style={styles.meter}
        />
        <ClampedText variant="caption" numberOfLines={1}>
          {item.title}
        </ClampedText>
        <ClampedText variant="metadata" color="secondaryText" numberOfLines={1}>
          {item.author ?? item.format.toUpperCase()}
        </ClampedText>
      </Touchable>
      <View style={styles.statusRow}>
        <Text aria-hidden variant="metadata" color="secondaryText" style={styles.status}>
          {status}
        </Text>
        {menuButton}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { marginVertical: spacing.sm },
  // The margins absorb the padding of the menu button's touch target.
  statusRow: {
    flexDirection: 'row',
    alignItems: 'center',
    marginVertical: -spacing.sm,
    marginRight: -spacing.md,
  },
  status: { flex: 1 },
});
