import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStyleHook, radii, spacing } from '../../theme';
import { TextButton } from '../controls/TextButton';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';
import { useIsLargeText } from '../useFontScale';

interface NoticeProps {
  message: string;
  isError?: boolean;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
  /** Follows `action`. */
  secondaryAction?: NoticeProps['action'];
}

/** A message that stays inside a screen's content for as long as it applies. */
export function Notice({
  message,
  isError = false,
  icon = 'info-box',
  action,
  secondaryAction,
}: NoticeProps): ReactNode {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const color = isError ? 'danger' : 'text';
  return (
    <View style={[styles.root, action && !isLargeText && styles.rootWithAction]}>
      {!isLargeText && <Icon name={isError ? 'warning-box' : icon} color={color} />}
      <View style={styles.content}>
        <Text variant="small" color={color} role="alert" aria-live="polite" style={styles.message}>
          {message}
        </Text>
        {action && (
          <View style={styles.actions}>
            <TextButton {...action} />
            {secondaryAction && <TextButton {...secondaryAction} color="secondaryText" />}
          </View>
        )}
      </View>
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  root: {
    flexDirection: 'row',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.fill,
  },
  // At the default text size, the action's touch target provides this padding.
  rootWithAction: { paddingBottom: 0 },
  actions: { alignSelf: 'stretch', flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xl },
  // With `flex: 1`, Yoga would give the text no width of its own in a content-sized parent.
  content: { flexShrink: 1, alignItems: 'flex-start' },
  message: { alignSelf: 'stretch', paddingTop: 2 },
}));
