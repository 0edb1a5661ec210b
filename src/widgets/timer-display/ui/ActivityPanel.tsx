import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useOpenRoute, type RouteTarget } from '../../../shared/navigation';
import { spacing } from '../../../shared/theme';
import { BlockMeter, IconButton, Panel, PixelText, Text, Touchable } from '../../../shared/ui';

const VALUE_FONT_SIZE = 24;

interface ActivityPanelProps {
  label: string;
  value: string;
  target: RouteTarget;
  action: Pick<ComponentProps<typeof IconButton>, 'icon' | 'label' | 'onPress'>;
  /** 0..1. */
  progress?: number;
}

/** A running activity at the top of the Agenda. */
export function ActivityPanel({
  label,
  value,
  target,
  action,
  progress,
}: ActivityPanelProps): ReactNode {
  const openRoute = useOpenRoute();
  return (
    <Panel style={styles.root}>
      <View style={styles.row}>
        <Touchable
          label={`${label}, ${value}`}
          onPress={() => openRoute(target)}
          style={[styles.labels, styles.link]}
        >
          <Text variant="sectionLabel" color="secondaryText">
            {label}
          </Text>
          <PixelText size={VALUE_FONT_SIZE}>{value}</PixelText>
        </Touchable>
        <IconButton {...action} variant="filled" />
      </View>
      {progress !== undefined && <BlockMeter fraction={progress} blockCount={25} />}
    </Panel>
  );
}

/** Takes the height of a panel whose data is loading, so that the rows under it do not move. */
export function ActivityPlaceholder({ hasProgress = false }: { hasProgress?: boolean }): ReactNode {
  return (
    <Panel aria-hidden style={[styles.root, styles.placeholder]}>
      <View style={styles.labels}>
        <Text variant="sectionLabel">0</Text>
        <PixelText size={VALUE_FONT_SIZE}>0</PixelText>
      </View>
      {hasProgress && <BlockMeter fraction={0} blockCount={1} />}
    </Panel>
  );
}

const styles = StyleSheet.create({
  root: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  labels: { gap: spacing.xs },
  link: { flex: 1 },
  placeholder: { opacity: 0 },
});
