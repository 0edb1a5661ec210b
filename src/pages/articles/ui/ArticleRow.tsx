import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormatter, useTranslate } from '../../../shared/i18n';
import { spacing } from '../../../shared/theme';
import { ActionRow, ClampedText } from '../../../shared/ui';
import { useReadingStatus, type ReadingCellProps } from '../../../widgets/reading-list';
import { articlesLocales } from '../locales';

export function ArticleRow({ item, menuButton, onOpen, onOpenMenu }: ReadingCellProps): ReactNode {
  const t = useTranslate(articlesLocales);
  const { formatNumber } = useFormatter();
  const details = [
    t('readingTime', { minutes: formatNumber(item.readingMinutes ?? 1) }),
    useReadingStatus(item),
    item.siteName ?? item.author,
  ].filter(Boolean);

  return (
    <ActionRow
      label={[item.title, ...details].join(', ')}
      onPress={onOpen}
      onLongPress={onOpenMenu}
      action={menuButton}
    >
      <View style={styles.labels}>
        <ClampedText variant="button" numberOfLines={3}>
          {item.title}
        </ClampedText>
        <ClampedText variant="small" color="secondaryText" numberOfLines={2}>
          {item.excerpt}
        </ClampedText>
        <ClampedText variant="caption" numberOfLines={2}>
          {details.join(' · ')}
        </ClampedText>
      </View>
    </ActionRow>
  );
}

const styles = StyleSheet.create({
  labels: { flex: 1, gap: spacing.xs, paddingVertical: spacing.xs },
});
