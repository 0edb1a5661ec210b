import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslate } from '../../../shared/i18n';
import { spacing } from '../../../shared/theme';
import { Text, TextButton } from '../../../shared/ui';
import { musicLocales } from '../locales';

interface ListHeaderProps {
  countText: string;
  /** Given while the list is limited to the songs that a toast or a search result opened. */
  onShowAll?: () => void;
  /** The chips that act on the whole list. */
  children: ReactNode;
}

export function ListHeader({ countText, onShowAll, children }: ListHeaderProps): ReactNode {
  const t = useTranslate(musicLocales);
  return (
    <View style={[styles.row, styles.root]}>
      <View style={styles.row}>
        <Text variant="metadata" color="secondaryText">
          {countText}
        </Text>
        {onShowAll && <TextButton label={t('showAll')} onPress={onShowAll} />}
      </View>
      <View style={styles.row}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  root: { justifyContent: 'space-between', paddingTop: spacing.xs },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    maxWidth: '100%',
  },
});
