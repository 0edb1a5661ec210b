import type { ReactNode } from 'react';
import { commonLocales, useTranslate } from '../../../shared/i18n';
import { createStyleHook, radii, sizes, spacing } from '../../../shared/theme';
import { EntranceView, Icon, IconButton, Text, Touchable } from '../../../shared/ui';
import { readerLocales } from '../locales';

interface ReturnButtonProps {
  onPress: () => void;
  onDismiss: () => void;
}

export function ReturnButton({ onPress, onDismiss }: ReturnButtonProps): ReactNode {
  const t = useTranslate(readerLocales);
  const tCommon = useTranslate(commonLocales);
  const styles = useStyles();
  return (
    <EntranceView style={styles.root}>
      <Touchable label={t('returnToText')} onPress={onPress} style={styles.button}>
        <Icon name="undo" color="background" />
        <Text variant="chip" color="background" style={styles.label}>
          {t('returnToText')}
        </Text>
      </Touchable>
      <IconButton icon="close" color="background" label={tCommon('close')} onPress={onDismiss} />
    </EntranceView>
  );
}

const useStyles = createStyleHook(colors => ({
  root: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.tile,
    backgroundColor: colors.text,
  },
  button: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingLeft: spacing.md,
    paddingVertical: spacing.xs,
  },
  label: { flexShrink: 1 },
}));
