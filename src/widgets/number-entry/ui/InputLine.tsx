import clamp from 'lodash-es/clamp';
import { useRef, useState, type ReactNode } from 'react';
import { ScrollView, View, type StyleProp, type ViewStyle } from 'react-native';
import { createStyleHook, sizes } from '../../../shared/theme';
import { Text, useLayoutSize } from '../../../shared/ui';

const MIN_FONT_SIZE = 16;
const MAX_FONT_SIZE = 24;
const LINE_HEIGHT = 32;
const GLYPH_WIDTH_EM = 0.6;
const ELLIPSIS = '…';

interface InputLineProps {
  text: string;
  accessibilityLabel: string;
  /** An active line shows the caret. */
  isActive?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** What a keypad has typed. Long text shrinks, then scrolls with its end in view. */
export function InputLine({
  text,
  accessibilityLabel,
  isActive = true,
  style,
}: InputLineProps): ReactNode {
  const styles = useStyles();
  const scrollView = useRef<ScrollView>(null);
  const [{ width }, handleLayout] = useLayoutSize();
  const [isStartHidden, setIsStartHidden] = useState(false);
  const fittingSize = Math.floor(width / ((text.length + 1) * GLYPH_WIDTH_EM));
  const fontSize = width > 0 ? clamp(fittingSize, MIN_FONT_SIZE, MAX_FONT_SIZE) : MAX_FONT_SIZE;
  const glyphWidth = fontSize * GLYPH_WIDTH_EM;
  // Covers one glyph, and the one that the edge cuts.
  const markerWidth = glyphWidth + ((width - (isActive ? sizes.border : 0)) % glyphWidth);
  const scrollToEnd = (): void => scrollView.current?.scrollToEnd({ animated: false });

  return (
    <View style={style} onLayout={handleLayout}>
      <ScrollView
        ref={scrollView}
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.content}
        onLayout={scrollToEnd}
        onContentSizeChange={scrollToEnd}
        onScroll={event => setIsStartHidden(event.nativeEvent.contentOffset.x >= 1)}
      >
        <Text
          aria-label={accessibilityLabel}
          color={isActive ? 'text' : 'secondaryText'}
          allowFontScaling={false}
          style={{ fontSize, lineHeight: LINE_HEIGHT }}
        >
          {text}
        </Text>
        {isActive && <View style={styles.caret} />}
      </ScrollView>
      {/* Without it, the visible end of a number reads as a whole number. */}
      {isStartHidden && fittingSize < MIN_FONT_SIZE && (
        <View style={[styles.overflowMarker, { width: markerWidth }]}>
          <Text aria-hidden color="secondaryText" allowFontScaling={false}>
            {ELLIPSIS}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    minHeight: LINE_HEIGHT,
  },
  overflowMarker: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    justifyContent: 'center',
    backgroundColor: colors.background,
    pointerEvents: 'none',
  },
  caret: { width: sizes.border, height: MAX_FONT_SIZE, backgroundColor: colors.text },
}));
