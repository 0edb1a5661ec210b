import type { ReactNode } from 'react';
import { createStyleHook, radii, sizes } from '../../theme';
import { Icon, type IconName } from '../Icon';
import type { ColorName } from '../Text';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  /** 'floating' is a screen's round main action; pass it as `Screen`'s `floatingAction`. */
  variant?: 'plain' | 'filled' | 'floating';
  color?: ColorName;
  /** Makes the button a toggle, which is inverted while selected. */
  isSelected?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  variant = 'plain',
  color = 'text',
  isSelected,
  ...touchableProps
}: IconButtonProps): ReactNode {
  const styles = useStyles();
  const enabledColor = isSelected || variant === 'floating' ? 'background' : color;
  return (
    <Touchable
      {...touchableProps}
      aria-selected={isSelected}
      style={[styles.plain, styles[variant], isSelected && styles.selected]}
    >
      <Icon name={icon} color={touchableProps.isDisabled ? 'decoration' : enabledColor} />
    </Touchable>
  );
}

const useStyles = createStyleHook(colors => ({
  plain: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
  filled: { borderRadius: radii.round, backgroundColor: colors.strongFill },
  floating: {
    width: sizes.floatingButton,
    height: sizes.floatingButton,
    boxShadow: `0 0 0 ${sizes.border}px ${colors.background}`,
    borderRadius: radii.round,
    backgroundColor: colors.text,
  },
  selected: { backgroundColor: colors.text },
}));
