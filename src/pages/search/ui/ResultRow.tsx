import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useOpenRoute } from '../../../shared/navigation';
import { spacing } from '../../../shared/theme';
import { ClampedText, HighlightedText, Icon, TouchableRow } from '../../../shared/ui';
import type { SearchRow } from '../model/searchTools';

export function ResultRow({ row, searchText }: { row: SearchRow; searchText: string }): ReactNode {
  const openRoute = useOpenRoute();
  return (
    <TouchableRow
      label={[row.title, row.detail].filter(Boolean).join(', ')}
      onPress={() => openRoute(row.target)}
      style={styles.root}
    >
      <Icon name={row.tool.icon} size={32} />
      <View style={styles.labels}>
        <ClampedText variant="rowTitle" numberOfLines={2}>
          <HighlightedText text={row.title} searchText={searchText} />
        </ClampedText>
        {row.detail !== '' && (
          <ClampedText variant="small" color="secondaryText" numberOfLines={2}>
            <HighlightedText text={row.detail} searchText={searchText} />
          </ClampedText>
        )}
      </View>
    </TouchableRow>
  );
}

const styles = StyleSheet.create({
  root: { alignItems: 'center', columnGap: spacing.lg, paddingVertical: spacing.sm },
  labels: { flex: 1 },
});
