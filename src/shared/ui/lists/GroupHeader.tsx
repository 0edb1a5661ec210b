import upperFirst from 'lodash-es/upperFirst';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStyleHook, spacing } from '../../theme';
import { Text } from '../Text';

/** Starts a group of list rows, such as a day or a month. */
export function GroupHeader({ title }: { title: string }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.root}>
      <View style={styles.dash} />
      <Text variant="metadata" color="secondaryText" role="heading" style={styles.title}>
        {upperFirst(title)}
      </Text>
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  root: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingTop: spacing.lg,
    paddingBottom: spacing.xs,
  },
  dash: { width: 14, height: 1, backgroundColor: colors.secondaryText },
  title: { flexShrink: 1 },
}));
