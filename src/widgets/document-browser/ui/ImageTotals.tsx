import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCollectionTotals } from '../../../entities/document';
import { useFormatter, useTranslate } from '../../../shared/i18n';
import { spacing } from '../../../shared/theme';
import { GroupHeader } from '../../../shared/ui';
import { documentBrowserLocales } from '../locales';

export function ImageTotals(): ReactNode {
  const t = useTranslate(documentBrowserLocales);
  const { formatFileSize } = useFormatter();
  const { data: totals } = useCollectionTotals('images');
  const details = totals
    ? [t('imageCount', { count: totals.documentCount }), formatFileSize(totals.sizeBytes)]
    : [];
  return (
    <View style={styles.root}>
      <GroupHeader title={details.join(' · ')} />
    </View>
  );
}

const styles = StyleSheet.create({ root: { marginTop: -spacing.xs, paddingBottom: spacing.sm } });
