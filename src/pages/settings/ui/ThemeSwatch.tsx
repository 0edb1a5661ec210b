import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStyleHook, radii, sizes, spacing } from '../../../shared/theme';
import { BlockMeter, Icon, Text, Touchable, useIsLargeText } from '../../../shared/ui';

interface ThemeSwatchProps {
  name: string;
  isSelected: boolean;
  onPress: () => void;
}

/** A sample of the theme that the surrounding `ThemeContext` provides. */
export function ThemeSwatch({ name, isSelected, onPress }: ThemeSwatchProps): ReactNode {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  return (
    <Touchable
      label={name}
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.cell, isLargeText && styles.fullWidthCell]}
    >
      <View style={[styles.card, isSelected && styles.selectedCard]}>
        <View style={styles.sample}>
          <Text variant="smallStrong">{name}</Text>
          <BlockMeter fraction={0.6} blockCount={5} blockHeight={8} style={styles.meter} />
        </View>
        {isSelected && <Icon name="checkbox-on" />}
      </View>
    </Touchable>
  );
}

const useStyles = createStyleHook(colors => ({
  cell: { width: '50%', padding: spacing.xs },
  fullWidthCell: { width: '100%' },
  card: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.md,
    borderWidth: sizes.border,
    borderColor: colors.strongFill,
    borderRadius: radii.tile,
    backgroundColor: colors.background,
  },
  selectedCard: { borderColor: colors.text },
  sample: { flex: 1, gap: 6 },
  meter: { width: 52 },
}));
