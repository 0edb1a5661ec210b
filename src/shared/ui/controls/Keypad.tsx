import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createStyleHook, fonts, radii, sizes, spacing } from '../../theme';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';
import { Touchable } from './Touchable';

const MAX_KEY_HEIGHT = 70;
const MAX_DENSE_KEY_HEIGHT = 58;

export interface KeypadKey {
  /** Announced, and also shown unless there is a `symbol` or an `icon`. */
  label: string;
  symbol?: string;
  icon?: IconName;
  iconSize?: number;
  isDisabled?: boolean;
  /** Digits are 'plain', functions 'strong', and the one main key or an active toggle 'primary'. */
  tone?: 'plain' | 'strong' | 'primary';
  onPress: () => void;
  onLongPress?: () => void;
}

function Key({ symbol, icon, iconSize, tone = 'plain', ...touchableProps }: KeypadKey): ReactNode {
  const styles = useStyles();
  const enabledColor = tone === 'primary' ? 'background' : 'text';
  const color = touchableProps.isDisabled ? 'decoration' : enabledColor;
  const text = symbol ?? touchableProps.label;
  return (
    <Touchable {...touchableProps} style={[styles.key, styles[tone]]}>
      {icon ? (
        <Icon name={icon} size={iconSize} color={color} />
      ) : (
        <Text
          variant={text.length > 1 ? 'subheading' : 'heading'}
          color={color}
          allowFontScaling={false}
          style={styles.symbol}
        >
          {text}
        </Text>
      )}
    </Touchable>
  );
}

interface KeypadProps {
  /** Null leaves a cell empty. */
  rows: (KeypadKey | null)[][];
  /** Lower keys and narrower gaps, for a keypad with many rows. */
  isDense?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Keys in a grid. On a short screen they shrink, down to the smallest touch target. */
export function Keypad({ rows, isDense = false, style }: KeypadProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.root, isDense && styles.denseRoot, style]}>
      {rows.map((keys, rowIndex) => (
        <View key={rowIndex} style={[styles.row, isDense && styles.denseRow]}>
          {keys.map((key, keyIndex) =>
            key ? <Key key={keyIndex} {...key} /> : <View key={keyIndex} style={styles.key} />,
          )}
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  root: { flexShrink: 1, gap: spacing.sm },
  row: {
    flexDirection: 'row',
    flexShrink: 1,
    gap: spacing.sm,
    height: MAX_KEY_HEIGHT,
    minHeight: sizes.touchTarget,
  },
  denseRoot: { gap: spacing.xs },
  denseRow: { gap: spacing.xs, height: MAX_DENSE_KEY_HEIGHT },
  key: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radii.tile },
  plain: { backgroundColor: colors.fill },
  strong: { backgroundColor: colors.strongFill },
  primary: { backgroundColor: colors.text },
  symbol: { fontFamily: fonts.medium },
}));
