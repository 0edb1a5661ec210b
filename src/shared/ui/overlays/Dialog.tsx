import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FIXED_COLORS, spacing } from '../../theme';
import { ButtonRow } from '../controls/ButtonRow';
import { EntranceView } from '../EntranceView';
import { Panel } from '../layout/Panel';
import { Text } from '../Text';
import { useIsLargeText } from '../useFontScale';
import { Overlay } from './Overlay';

interface DialogProps {
  title: string;
  message?: string;
  /** Shown under the message. */
  content?: ReactNode;
  onClose: () => void;
  /** The buttons. */
  children: ReactNode;
}

/** Open while it is mounted. For a yes-or-no question, use `useConfirm`. */
export function Dialog({ title, message, content, onClose, children }: DialogProps): ReactNode {
  const insets = useSafeAreaInsets();
  const isLargeText = useIsLargeText();
  const paddingVertical = Math.max(insets.top, insets.bottom) + spacing.lg;
  return (
    <Overlay onClose={onClose}>
      <View style={[styles.scrim, { paddingVertical }]}>
        <EntranceView style={[styles.frame, isLargeText && styles.largeTextFrame]}>
          <Panel role="alertdialog" aria-live="polite" style={styles.panel}>
            <ScrollView contentContainerStyle={styles.content} alwaysBounceVertical={false}>
              <Text variant="subheading" align="center" role="heading">
                {title}
              </Text>
              {message !== undefined && (
                <Text variant="small" color="secondaryText" align="center">
                  {message}
                </Text>
              )}
              {content}
            </ScrollView>
            <ButtonRow isEvenlySized>{children}</ButtonRow>
          </Panel>
        </EntranceView>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.gutter,
    backgroundColor: FIXED_COLORS.scrim,
  },
  frame: { width: '100%', maxWidth: 312, flexShrink: 1 },
  largeTextFrame: { maxWidth: 420 },
  panel: { flexShrink: 1, gap: spacing.lg, padding: spacing.gutter, paddingBottom: spacing.xl },
  content: { gap: spacing.md },
});
