import type { ReactNode } from 'react';
import { StyleSheet, View, type TextProps } from 'react-native';
import { spacing } from '../../theme';
import { Text } from '../Text';

/** On its own, it heads rows that are separate items of a virtualised list. */
export function SectionTitle({
  children,
  style,
}: Pick<TextProps, 'children' | 'style'>): ReactNode {
  return (
    <Text variant="sectionLabel" color="secondaryText" role="heading" style={[styles.title, style]}>
      {children}
    </Text>
  );
}

interface SectionProps {
  title: string;
  children: ReactNode;
  /** Space between the children. Rows need none. */
  gap?: number;
}

export function Section({ title, children, gap }: SectionProps): ReactNode {
  return (
    <View>
      <SectionTitle>{title}</SectionTitle>
      <View style={{ gap }}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({ title: { paddingTop: spacing.xs, paddingBottom: 6 } });
