import type { ReactNode } from 'react';
import { Image, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useImageUri } from '../../storage';
import { createStyleHook } from '../../theme';
import { Icon } from '../Icon';

interface MediaImageProps {
  /** A path in the current store. */
  path: string;
  style: StyleProp<ViewStyle>;
}

/** A stored image that covers the frame given by `style`. */
export function MediaImage({ path, style }: MediaImageProps): ReactNode {
  const { uri, isError } = useImageUri(path);
  return (
    <View aria-hidden style={[useStyles().frame, style]}>
      {uri !== undefined && <Image source={{ uri }} style={StyleSheet.absoluteFill} />}
      {isError && <Icon name="warning-box" color="secondaryText" />}
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.strongFill,
  },
}));
