import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStyleHook, radii, sizes } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';

const LARGE_SIZE = 64;

/** Returns the first letters of the first and last words of `name`. */
function getInitials(name: string): string {
  const letters = name.normalize('NFC').match(/(?<=^|\s)\p{L}/gu) ?? [];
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

const useStyles = createStyleHook(colors => ({
  tile: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    backgroundColor: colors.strongFill,
  },
  largeTile: {
    width: LARGE_SIZE,
    height: LARGE_SIZE,
    borderRadius: radii.tile,
    backgroundColor: colors.text,
  },
}));
