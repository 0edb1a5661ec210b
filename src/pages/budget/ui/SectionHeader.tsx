import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../../shared/theme';
import { SectionTitle } from '../../../shared/ui';

/** A `SectionTitle` that includes the space after the previous section. */
export function SectionHeader({ title }: { title: string }): ReactNode {
  return <SectionTitle style={styles.root}>{title}</SectionTitle>;
}

const styles = StyleSheet.create({
  root: { paddingTop: spacing.gutter, paddingBottom: spacing.xs },
});
