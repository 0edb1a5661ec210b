import type { ReactNode } from 'react';
import { Text as NativeText, View } from 'react-native';
import { useOpenRoute } from '../../../shared/navigation';
import { createStyleHook, sizes, spacing } from '../../../shared/theme';
import { ClampedText, Icon, Touchable } from '../../../shared/ui';
import type { SearchRow } from '../model/searchTools';
import { splitMatches } from '../model/splitMatches';

function HighlightedText({ text, searchText }: { text: string; searchText: string }): ReactNode {
  const styles = useStyles();
  return splitMatches(text, searchText).map((segment, index) => (
    <NativeText key={index} style={segment.isMatch && styles.match}>
      {segment.text}
    </NativeText>
  ));
}

export function ResultRow({ row, searchText }: { row: SearchRow; searchText: string }): ReactNode {
  const styles = useStyles();
  const openRoute = useOpenRoute();
  return (
    <Touchable
      label={[row.title, row.detail].filter(Boolean).join(', ')}
      onPress={() => openRoute(row.target)}
      style={styles.root}
    >
      <Icon name={row.tool.icon} size={32} />
      <View style={styles.labels}>
        <ClampedText variant="rowTitle" numberOfLines={1}>
          <HighlightedText text={row.title} searchText={searchText} />
        </ClampedText>
        {row.detail !== '' && (
          <ClampedText variant="small" color="secondaryText" numberOfLines={2}>
            <HighlightedText text={row.detail} searchText={searchText} />
          </ClampedText>
        )}
      </View>
    </Touchable>
  );
}

const useStyles = createStyleHook(colors => ({
  root: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    minHeight: sizes.row,
    paddingVertical: spacing.sm,
  },
  labels: { flex: 1 },
  match: { color: colors.background, backgroundColor: colors.text },
}));
