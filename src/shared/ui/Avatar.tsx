import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStyleHook, radii, sizes } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text, type ColorName } from './Text';

const LARGE_SIZE = 64;

/** Returns the first letters of the first and last words of `name`, outside parentheses. */
function getInitials(name: string): string {
  const words = name.normalize('NFC').replace(/\([^)]*\)/g, '');
  const letters = words.match(/(?<=^|\s)\p{L}/gu) ?? [];
  const outerLetters = letters.filter(
    (_letter, index) => index === 0 || index === letters.length - 1,
  );
  return outerLetters.join('').toUpperCase();
}

interface AvatarProps {
  name: string;
  isLarge?: boolean;
}

/** A tile with a person's initials. It is decorative, so its text does not scale. */
export function Avatar({ name, isLarge = false }: AvatarProps): ReactNode {
  const styles = useStyles();
  const initials = getInitials(name);
  const color = isLarge ? 'background' : 'text';
  return (
    <View aria-hidden style={[styles.tile, isLarge && styles.largeTile]}>
      {initials === '' ? (
        <Icon name="user" color={color} />
      ) : (
        <Text variant={isLarge ? 'heading' : 'button'} color={color} allowFontScaling={false}>
          {initials}
        </Text>
      )}
    </View>
  );
}

/** A dashed tile, shown instead of an `Avatar` for a record that is not complete. */
export function PendingAvatar({ icon, color }: { icon: IconName; color?: ColorName }): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.tile, styles.pendingTile]}>
      <Icon name={icon} color={color} />
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  tile: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    backgroundColor: colors.strongFill,
  },
  pendingTile: {
    borderWidth: sizes.border,
    borderStyle: 'dashed',
    borderColor: colors.decoration,
    backgroundColor: colors.background,
  },
  largeTile: {
    width: LARGE_SIZE,
    height: LARGE_SIZE,
    borderRadius: radii.tile,
    backgroundColor: colors.text,
  },
}));
