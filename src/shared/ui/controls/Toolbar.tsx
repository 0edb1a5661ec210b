import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../theme';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';
import { Touchable } from './Touchable';

// Five labels share one line, so they cannot grow as far as body text does.
const MAX_LABEL_FONT_SCALE = 1.3;

export function Toolbar({ children }: PropsWithChildren): ReactNode {
  return (
    <View role="toolbar" style={styles.toolbar}>
      {children}
    </View>
  );
}

interface ToolbarButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  isDisabled?: boolean;
}

export function ToolbarButton({ icon, ...touchableProps }: ToolbarButtonProps): ReactNode {
  const color = touchableProps.isDisabled ? 'decoration' : 'text';
  return (
    <Touchable {...touchableProps} style={styles.button}>
      <Icon name={icon} color={color} />
      <Text
        variant="caption"
        color={color}
        align="center"
        maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
        style={styles.label}
      >
        {touchableProps.label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -spacing.md },
  button: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 2,
    minWidth: sizes.touchTarget,
    paddingVertical: spacing.xs,
    paddingHorizontal: 2,
  },
  label: { fontSize: 11 },
});
