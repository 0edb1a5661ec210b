import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { sizes } from '../../theme';
import { Text, type ColorName } from '../Text';
import { Touchable } from './Touchable';

interface TextButtonProps {
  label: string;
  onPress: () => void;
  /** 'link' is underlined. 'add' is prefixed with a plus, and adds a row to a form. */
  variant?: 'link' | 'add';
  accessibilityLabel?: string;
  color?: ColorName;
  isDisabled?: boolean;
}

export function TextButton({
  label,
  onPress,
  variant = 'link',
  accessibilityLabel = label,
  color = 'text',
  isDisabled,
}: TextButtonProps): ReactNode {
  return (
    <Touchable
      label={accessibilityLabel}
      onPress={onPress}
      isDisabled={isDisabled}
      style={styles.root}
    >
      <Text
        variant="smallStrong"
        color={isDisabled ? 'decoration' : color}
        style={variant === 'link' && styles.link}
      >
        {variant === 'add' ? `+ ${label}` : label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  root: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    justifyContent: 'center',
  },
  link: { fontSize: 14, textAlign: 'center', textDecorationLine: 'underline' },
});
