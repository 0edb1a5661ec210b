import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStyleHook, radii, spacing } from '../../../../shared/theme';
import { Icon, Text } from '../../../../shared/ui';

export function BestBadge({ label }: { label: string }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.root}>
      <Icon name="trophy" size={18} color="background" />
      <Text variant="caption" color="background" style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  root: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
    backgroundColor: colors.text,
  },
  label: { flexShrink: 1 },
}));
