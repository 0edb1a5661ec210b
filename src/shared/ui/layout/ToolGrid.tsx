import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useTranslate } from '../../i18n';
import type { ToolDefinition } from '../../navigation';
import { createStyleHook, radii, spacing } from '../../theme';
import { Touchable } from '../controls/Touchable';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';

const TILE_SIZE = 58;
const LOCK_BADGE_SIZE = 20;
// Fits a ten-letter name, such as "Calculator", at the default text size.
const MIN_COLUMN_WIDTH = 74;
const MAX_COLUMN_COUNT = 4;
// The outer columns reach into the gutter, which brings their tiles close to the gutter line.
const GRID_INSET = 10;

interface ToolIconProps {
  icon: IconName;
  isHighlighted?: boolean;
  isLocked?: boolean;
}

export function ToolIcon({ icon, isHighlighted, isLocked }: ToolIconProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.tile, isHighlighted && styles.highlightedTile]}>
      <Icon name={icon} size={32} color={isHighlighted ? 'background' : 'text'} />
      {isLocked && (
        <View style={styles.lockBadge}>
          <Icon name="lock" size={12} color="background" />
        </View>
      )}
    </View>
  );
}

interface ToolCellProps extends Omit<ToolIconProps, 'icon'> {
  tool: ToolDefinition;
  accessibilityHint?: string;
  /** Without it, the cell is a picture and not a control. */
  onPress?: () => void;
}

export function ToolCell({
  tool,
  accessibilityHint,
  onPress,
  ...iconProps
}: ToolCellProps): ReactNode {
  const styles = useStyles();
  const title = useTranslate(tool.locales)('title');
  const { width, fontScale } = useWindowDimensions();
  const fittingColumnCount = Math.floor((width - 2 * GRID_INSET) / (MIN_COLUMN_WIDTH * fontScale));
  const columnCount = Math.max(2, Math.min(MAX_COLUMN_COUNT, fittingColumnCount));
  const cellStyle = [styles.cell, { width: `${Math.floor(100 / columnCount)}%` as const }];
  const content = (
    <>
      <ToolIcon icon={tool.icon} {...iconProps} />
      <Text variant="caption" align="center">
        {title}
      </Text>
    </>
  );

  if (!onPress) return <View style={cellStyle}>{content}</View>;
  return (
    <Touchable
      label={title}
      accessibilityHint={accessibilityHint}
      onPress={onPress}
      style={cellStyle}
    >
      {content}
    </Touchable>
  );
}

export function ToolGrid({ children }: { children: ReactNode }): ReactNode {
  return <View style={useStyles().grid}>{children}</View>;
}

const useStyles = createStyleHook(colors => ({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: 10,
    marginHorizontal: GRID_INSET - spacing.gutter,
  },
  cell: { alignItems: 'center', gap: spacing.xs },
  tile: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tile,
    backgroundColor: colors.fill,
  },
  highlightedTile: { backgroundColor: colors.text },
  lockBadge: {
    position: 'absolute',
    top: -5,
    right: -5,
    width: LOCK_BADGE_SIZE,
    height: LOCK_BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.text,
  },
}));
