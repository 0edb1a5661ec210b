import { useContext, useEffect, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useStore } from 'zustand';
import { createStyleHook, radii, sizes, spacing } from '../../theme';
import { Touchable } from '../controls/Touchable';
import { EntranceView } from '../EntranceView';
import { Icon } from '../Icon';
import { AdaptiveRow } from '../layout/AdaptiveRow';
import { Text } from '../Text';
import { ToastContext } from './toastStore';

const SHORT_TIMEOUT_MS = 3_500;
// Long enough to read an error, or to reach the action.
const LONG_TIMEOUT_MS = 8_000;
const ICON_BY_TONE = { success: 'check', info: 'info-box', error: 'warning-box' } as const;

/** Announces each toast and hides it after its timeout. Call it once, above the screens. */
export function useToastLifecycle(): void {
  const { toast, hideToast } = useStore(useContext(ToastContext));

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const needsLongTimeout = toast.action !== undefined || toast.tone === 'error';
    const timeout = setTimeout(hideToast, needsLongTimeout ? LONG_TIMEOUT_MS : SHORT_TIMEOUT_MS);
    return () => clearTimeout(timeout);
  }, [hideToast, toast]);
}

/** Shows the current toast. Only the topmost screen or overlay mounts it. */
export function ToastOutlet(): ReactNode {
  const styles = useStyles();
  const { toast, hideToast } = useStore(useContext(ToastContext));
  if (!toast) return null;
  const { id, message, action, tone = 'success' } = toast;
  return (
    <EntranceView key={id}>
      <Touchable
        label={action ? `${message}, ${action.label}` : message}
        role={action ? 'button' : 'alert'}
        onPress={() => {
          hideToast();
          action?.onPress();
        }}
        style={styles.root}
      >
        <Icon name={ICON_BY_TONE[tone]} color="background" />
        <AdaptiveRow
          style={styles.message}
          trailingContent={
            action && (
              <Text variant="button" color="background" style={styles.action}>
                {action.label}
              </Text>
            )
          }
        >
          <Text variant="rowTitle" color="background">
            {message}
          </Text>
        </AdaptiveRow>
      </Touchable>
    </EntranceView>
  );
}

const useStyles = createStyleHook(colors => ({
  root: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.field,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.text,
    // Separates the toast from an inverted surface under it.
    boxShadow: `0 0 0 ${sizes.border}px ${colors.background}`,
  },
  message: { flex: 1 },
  action: { textDecorationLine: 'underline' },
}));
