import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslate } from '../../../shared/i18n';
import { sizes } from '../../../shared/theme';
import { Text, TextButton } from '../../../shared/ui';
import { readingListLocales } from '../locales';

interface ListCaptionProps {
  countText: string;
  /** Given while the list shows only what was just imported. */
  onShowAll?: () => void;
}

export function ListCaption({ countText, onShowAll }: ListCaptionProps): ReactNode {
  const t = useTranslate(readingListLocales);
  return (
    <View style={styles.root}>
      <Text variant="sectionLabel" color="secondaryText" role="heading">
        {onShowAll ? t('justAdded') : countText}
      </Text>
      {onShowAll && <TextButton label={t('showAll')} onPress={onShowAll} />}
    </View>
  );
}

const styles = StyleSheet.create({
  root: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    minHeight: sizes.touchTarget,
  },
});
