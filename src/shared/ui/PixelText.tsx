import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type TextProps, type ViewStyle } from 'react-native';
import { Text, type ColorName } from './Text';

const MIN_FONT_SIZE = 8;
const LINE_HEIGHT_RATIO = 1.25;

interface PixelTextProps extends Pick<TextProps, 'role' | 'aria-label' | 'aria-live' | 'testID'> {
  children: string;
  /** The font size when the text fits. */
  size: number;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
  /** It takes its width from its parent, so inside a row it needs `flex: 1`. */
  style?: StyleProp<ViewStyle>;
}

/** One line in the pixel face that shrinks to fit: a title, or a screen's one big number. */
export function PixelText({ children, size, style, ...textProps }: PixelTextProps): ReactNode {
  const [width, setWidth] = useState(0);
  // Every glyph of the pixel face is exactly one em wide.
  const fittingSize = width > 0 ? Math.floor(width / children.length) : size;
  const fontSize = Math.max(MIN_FONT_SIZE, Math.min(size, fittingSize));

  return (
    <View style={[styles.root, style]} onLayout={event => setWidth(event.nativeEvent.layout.width)}>
      <Text
        {...textProps}
        variant="title"
        numberOfLines={1}
        allowFontScaling={false}
        style={{ fontSize, lineHeight: size * LINE_HEIGHT_RATIO }}
      >
        {children}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  root: { alignSelf: 'stretch', justifyContent: 'center' },
});
