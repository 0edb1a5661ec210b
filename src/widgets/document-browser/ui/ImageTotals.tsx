import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCollectionTotals } from '../../../entities/document';
import { useFormatter, useTranslate } from '../../../shared/i18n';
import { spacing } from '../../../shared/theme';
import { GroupHeader } from '../../../shared/ui';
import { documentBrowserLocales } from '../locales';
import { NO_BREAK_SPACE } from '../model/joinDetails';

export function ImageTotals(): ReactNode {
  const t = useTranslate(documentBrowserLocales);
  const { formatFileSize } = useFormatter();
  const { data: totals } = useCollectionTotals('images');
  // The line is reserved, so that the grid does not move when the totals load.
  const title = totals
    ? `${t('imageCount', { count: totals.documentCount })} · ${formatFileSize(totals.sizeBytes)}`
    : NO_BREAK_SPACE;
  return (
    <View style={styles.root}>
      <GroupHeader title={title} />
    </View>
  );
}

const styles = StyleSheet.create({ root: { marginTop: -spacing.xs, paddingBottom: spacing.sm } });
