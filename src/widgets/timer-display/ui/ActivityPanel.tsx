import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useOpenRoute, type RouteTarget } from '../../../shared/navigation';
import { spacing } from '../../../shared/theme';
import { BlockMeter, IconButton, Panel, PixelText, Text, Touchable } from '../../../shared/ui';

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
          style={styles.link}
        >
          <Text variant="sectionLabel" color="secondaryText">
            {label}
          </Text>
          <PixelText size={24}>{value}</PixelText>
        </Touchable>
        <IconButton {...action} variant="filled" />
      </View>
      {progress !== undefined && <BlockMeter fraction={progress} blockCount={25} />}
    </Panel>
  );
}

const styles = StyleSheet.create({
  root: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  link: { flex: 1, gap: spacing.xs },
});
