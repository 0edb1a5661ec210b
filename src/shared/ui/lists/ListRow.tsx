import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';
import { createStyleHook, sizes, spacing } from '../../theme';
import { Touchable } from '../controls/Touchable';
import { Icon, type IconName } from '../Icon';
import { Text, type ColorName } from '../Text';

export interface ListRowProps extends Pick<
  ComponentProps<typeof Touchable>,
  'role' | 'aria-checked' | 'onLongPress'
> {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** The current value of a setting, at the end of the row. */
  value?: string;
  /** Decoration at the end of the row. Defaults to a chevron; null shows nothing. */
  accessory?: ReactNode;
  color?: ColorName;
  onPress: () => void;
}

/** A row inside a container that has the gutter. Its pressed fill extends over that gutter. */
export function ListRow({
  title,
  subtitle,
  icon,
  value,
  accessory = <Icon name="chevron-right" color="secondaryText" />,
  color = 'text',
  ...touchableProps
}: ListRowProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      {...touchableProps}
      label={[title, subtitle, value].filter(Boolean).join(', ')}
      style={styles.root}
      pressedStyle={styles.pressed}
    >
      {icon && <Icon name={icon} color={color} />}
      <View style={styles.content}>
        <View style={styles.labels}>
          <Text variant="rowTitle" color={color}>
            {title}
          </Text>
          {subtitle !== undefined && (
            <Text variant="metadata" color="secondaryText">
              {subtitle}
            </Text>
          )}
        </View>
        {value !== undefined && (
          <Text variant="metadata" color="secondaryText" style={styles.labels}>
            {value}
          </Text>
        )}
      </View>
      {accessory}
    </Touchable>
  );
}

const useStyles = createStyleHook(colors => ({
  root: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.row,
    marginHorizontal: -spacing.gutter,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
  },
  pressed: { backgroundColor: colors.fill },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  labels: { maxWidth: '100%' },
}));
