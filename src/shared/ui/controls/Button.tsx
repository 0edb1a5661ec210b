import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { radii, sizes, spacing, springs, useColors } from '../../theme';
import { Icon, type IconName } from '../Icon';
import { Text, type ColorName } from '../Text';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'danger';

type ButtonColors = Record<'face' | 'border' | 'content' | 'shadow', ColorName>;

const COLORS_BY_VARIANT: Record<ButtonVariant | 'disabled', ButtonColors> = {
  primary: { face: 'text', border: 'text', content: 'background', shadow: 'decoration' },
  secondary: { face: 'background', border: 'text', content: 'text', shadow: 'text' },
  danger: { face: 'background', border: 'danger', content: 'danger', shadow: 'danger' },
  disabled: { face: 'fill', border: 'decoration', content: 'secondaryText', shadow: 'strongFill' },
};

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  /** Announced in place of `label`, where the icon carries part of the meaning. */
  accessibilityLabel?: string;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  accessibilityLabel = label,
  isDisabled = false,
  style,
}: ButtonProps): ReactNode {
  const colors = useColors();
  const { face, border, content, shadow } = COLORS_BY_VARIANT[isDisabled ? 'disabled' : variant];
  const offset = useSharedValue(0);
  const offsetStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: offset.get() }, { translateY: offset.get() }],
  }));

  return (
    <Touchable
      label={accessibilityLabel}
      onPress={onPress}
      onPressIn={() => offset.set(withSpring(sizes.shadowOffset, springs.press))}
      onPressOut={() => offset.set(withSpring(0, springs.press))}
      isDisabled={isDisabled}
      style={style}
      pressedStyle={null}
    >
      <View style={[styles.shadow, { backgroundColor: colors[shadow] }]} />
      <Animated.View
        style={[
          styles.face,
          { backgroundColor: colors[face], borderColor: colors[border] },
          offsetStyle,
        ]}
      >
        {icon && <Icon name={icon} color={content} />}
        <Text variant="button" color={content} align="center" style={styles.label}>
          {label}
        </Text>
      </Animated.View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  shadow: {
    position: 'absolute',
    top: sizes.shadowOffset,
    left: sizes.shadowOffset,
    right: -sizes.shadowOffset,
    bottom: -sizes.shadowOffset,
    borderRadius: radii.control,
  },
  face: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.button,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderWidth: sizes.border,
    borderRadius: radii.control,
  },
  label: { flexShrink: 1 },
});
