import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../../shared/theme';
import { Text } from '../../../shared/ui';

/** A `Section`'s title, for rows that a virtualised list renders one by one. */
export function SectionHeader({ title }: { title: string }): ReactNode {
  return (
    <Text variant="sectionLabel" color="secondaryText" role="heading" style={styles.root}>
      {title}
    </Text>
  );
}

const styles = StyleSheet.create({
  root: { paddingTop: spacing.gutter, paddingBottom: spacing.xs },
});
