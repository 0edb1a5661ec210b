import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { createStyleHook, radii, sizes, spacing } from '../../theme';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';
import { Touchable } from './Touchable';

const ICON_SIZE = 18;

interface ChipProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  role?: 'button' | 'checkbox' | 'radio';
  accessibilityLabel?: string;
  /** Shows `icon` alone, and keeps `label` for screen readers. */
  isLabelHidden?: boolean;
  isSelected?: boolean;
}

export function Chip({
  label,
  onPress,
  icon,
  role = 'button',
  accessibilityLabel = label,
  isLabelHidden = false,
  isSelected = false,
}: ChipProps): ReactNode {
  const styles = useStyles();
  const color = isSelected ? 'background' : 'text';
  return (
    <Touchable
      label={accessibilityLabel}
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={onPress}
      style={styles.touchTarget}
    >
      <View style={[styles.face, isSelected && styles.selectedFace]}>
        {icon && <Icon name={icon} size={ICON_SIZE} color={color} />}
        {!isLabelHidden && (
          <Text variant="chip" color={color} style={styles.label}>
            {label}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

export function ChipGroup({ children }: PropsWithChildren): ReactNode {
  return <View style={useStyles().group}>{children}</View>;
}

const useStyles = createStyleHook(colors => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  touchTarget: { maxWidth: '100%', paddingVertical: spacing.xs },
  face: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: sizes.touchTarget - 2 * spacing.xs,
    minWidth: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
    backgroundColor: colors.fill,
  },
  selectedFace: { backgroundColor: colors.text },
  label: { flexShrink: 1 },
}));
