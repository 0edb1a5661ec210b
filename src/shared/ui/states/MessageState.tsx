import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { commonLocales, useTranslate } from '../../i18n';
import { sizes, spacing } from '../../theme';
import { Button } from '../controls/Button';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';
import { useIsLargeText } from '../useFontScale';

interface MessageStateProps {
  icon: IconName;
  message: string;
  /** Buttons that say what to do next. */
  children?: ReactNode;
}

/** Fills the screen in place of its content: an empty, failed or blocked state. */
export function MessageState({ icon, message, children }: MessageStateProps): ReactNode {
  return (
    <ScrollView contentContainerStyle={styles.root} keyboardShouldPersistTaps="handled">
      <Icon name={icon} size={useIsLargeText() ? 48 : 96} />
      <Text align="center" style={styles.message}>
        {message}
      </Text>
      {children && <View style={styles.actions}>{children}</View>}
    </ScrollView>
  );
}

interface EmptyStateProps extends Omit<MessageStateProps, 'children'> {
  onAdd: () => void;
}

export function EmptyState({ onAdd, ...stateProps }: EmptyStateProps): ReactNode {
  const t = useTranslate(commonLocales);
  return (
    <MessageState {...stateProps}>
      <Button icon="plus" label={t('add')} onPress={onAdd} />
    </MessageState>
  );
}

export function NoResultsState({ query }: { query: string }): ReactNode {
  const t = useTranslate(commonLocales);
  return <MessageState icon="interface-essential-search-1" message={t('noResults', { query })} />;
}

const styles = StyleSheet.create({
  root: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.gutter,
    padding: spacing.gutter,
    // Offsets the header, so that the group is centred on the whole screen.
    paddingBottom: spacing.gutter + sizes.header,
  },
  message: { width: '100%', maxWidth: 320 },
  actions: { minWidth: 196, maxWidth: '100%', gap: spacing.lg },
});
