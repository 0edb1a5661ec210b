import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStyleHook, radii, spacing } from '../../theme';
import { TextButton } from '../controls/TextButton';
import { Icon } from '../Icon';
import { Text } from '../Text';

interface NoticeProps {
  message: string;
  isError?: boolean;
  action?: { label: string; onPress: () => void };
}

/** A message that stays inside a screen's content for as long as it applies. */
export function Notice({ message, isError = false, action }: NoticeProps): ReactNode {
  const styles = useStyles();
  const color = isError ? 'danger' : 'text';
  return (
    <View style={[styles.root, action && styles.rootWithAction]}>
      <Icon name={isError ? 'warning-box' : 'info-box'} color={color} />
      <View style={styles.content}>
        <Text variant="small" color={color} role="alert" aria-live="polite" style={styles.message}>
          {message}
        </Text>
        {action && <TextButton {...action} />}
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
  rootWithAction: { paddingBottom: 0 },
  content: { flex: 1, alignItems: 'flex-start' },
  message: { alignSelf: 'stretch', paddingTop: 2 },
}));
