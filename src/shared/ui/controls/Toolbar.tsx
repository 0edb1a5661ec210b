import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { sizes, spacing } from '../../theme';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';
import { Touchable } from './Touchable';

// Five labels at the default text size fill a window of this width. They grow no further than fits.
const FULL_TOOLBAR_WIDTH = 320;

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
  const maxFontScale = Math.max(1, useWindowDimensions().width / FULL_TOOLBAR_WIDTH);
  const color = touchableProps.isDisabled ? 'decoration' : 'text';
  return (
    <Touchable {...touchableProps} style={styles.button}>
      <Icon name={icon} color={color} />
      <Text
        variant="caption"
        color={color}
        align="center"
        maxFontSizeMultiplier={maxFontScale}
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
