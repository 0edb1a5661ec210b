import type { ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { usePlayHaptic } from '../haptics';

interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress' | 'disabled'> {
  /** What a screen reader announces. */
  label: string;
  onPress: () => void;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
  /** Replaces the default dimming while pressed. */
  pressedStyle?: StyleProp<ViewStyle>;
}

/** The base of every control: a role, a label, a pressed state and a light haptic. */
export function Touchable({
  label,
  onPress,
  isDisabled = false,
  role = 'button',
  style,
  pressedStyle = styles.pressed,
  ...pressableProps
}: TouchableProps): ReactNode {
  const playHaptic = usePlayHaptic();
  return (
    <Pressable
      {...pressableProps}
      role={role}
      aria-label={label}
      disabled={isDisabled}
      onPress={() => {
        playHaptic('selection');
        onPress();
      }}
      style={({ pressed }) => [style, pressed && pressedStyle]}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.55 } });
