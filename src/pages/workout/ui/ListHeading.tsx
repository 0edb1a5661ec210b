import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../../shared/theme';
import { Text } from '../../../shared/ui';

/** Looks like the title of a `Section`, for rows that are separate items of a virtual list. */
export function ListHeading({ children }: { children: string }): ReactNode {
  return (
    <Text variant="sectionLabel" color="secondaryText" role="heading" style={styles.root}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({ root: { paddingTop: spacing.xs, paddingBottom: 6 } });
