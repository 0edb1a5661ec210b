import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';
import { Panel } from './Panel';

interface SummaryPanelProps {
  icon: IconName;
  title: string;
  message?: string;
}

/** Introduces a screen. */
export function SummaryPanel({ icon, title, message }: SummaryPanelProps): ReactNode {
  return (
    <Panel style={styles.root}>
      <Icon name={icon} size={48} />
      <View style={styles.labels}>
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
  root: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg, marginBottom: spacing.xs },
  labels: { flex: 1, gap: spacing.xs },
});
