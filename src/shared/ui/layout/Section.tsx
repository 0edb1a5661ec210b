import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { Text } from '../Text';

interface SectionProps {
  title: string;
  children: ReactNode;
  /** Space between the children. Rows need none. */
  gap?: number;
}

export function Section({ title, children, gap }: SectionProps): ReactNode {
  return (
    <View style={styles.root}>
      <Text variant="sectionLabel" color="secondaryText" role="heading">
        {title}
      </Text>
      <View style={{ gap }}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({ root: { gap: 6, paddingTop: spacing.xs } });
