import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';
import { useIsLargeText } from '../useFontScale';
import { Panel } from './Panel';

interface SummaryPanelProps {
  icon: IconName;
  title: string;
  message?: string;
}

/** Introduces a screen. */
export function SummaryPanel({ icon, title, message }: SummaryPanelProps): ReactNode {
  const isLargeText = useIsLargeText();
  return (
    <Panel style={[styles.root, !isLargeText && styles.row]}>
      <Icon name={icon} size={48} />
      <View style={[styles.labels, !isLargeText && styles.rowLabels]}>
        <Text variant="button">{title}</Text>
        {message !== undefined && (
          <Text variant="small" color="secondaryText">
            {message}
          </Text>
        )}
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  root: { gap: spacing.lg, marginBottom: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center' },
  labels: { gap: spacing.xs },
  rowLabels: { flex: 1 },
});
