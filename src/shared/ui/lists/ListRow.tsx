import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { Icon, type IconName } from '../Icon';
import { Text, type ColorName } from '../Text';
import { TouchableRow } from './TouchableRow';

export interface ListRowProps extends Pick<
  ComponentProps<typeof TouchableRow>,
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

export function ListRow({
  title,
  subtitle,
  icon,
  value,
  accessory = <Icon name="chevron-right" color="secondaryText" />,
  color = 'text',
  ...touchableProps
}: ListRowProps): ReactNode {
  return (
    <TouchableRow
      {...touchableProps}
      label={[title, subtitle, value].filter(Boolean).join(', ')}
      style={styles.root}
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
    </TouchableRow>
  );
}

const styles = StyleSheet.create({
  root: { alignItems: 'center', paddingVertical: spacing.sm },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  labels: { maxWidth: '100%' },
});
