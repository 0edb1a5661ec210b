import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTranslate } from '../../../shared/i18n';
import { useAppNavigation } from '../../../shared/navigation';
import { createStyleHook, radii, spacing } from '../../../shared/theme';
import { Icon, Panel, PixelText, Text, Touchable, useFontScale } from '../../../shared/ui';
import { scannerLocales } from '../locales';
import { useDraft } from '../model/scanQueries';

const MIN_LABEL_WIDTH = 80;

export function ScannerPanel({ isLocked }: { isLocked: boolean }): ReactNode {
  const t = useTranslate(scannerLocales);
  const styles = useStyles();
  const fontScale = useFontScale();
  const { navigate } = useAppNavigation();
  const pageCount = useDraft().data?.pages.length ?? 0;
  const hasDraft = pageCount > 0;
  const status = hasDraft ? t('unsavedPages', { count: pageCount }) : t('tagline');
  const action = isLocked ? t('unlock') : t(hasDraft ? 'resume' : 'scan');

  return (
    <Touchable
      label={[t('title'), status, action].join(', ')}
      onPress={() => navigate(hasDraft ? 'ScannerReview' : 'ScannerCapture')}
      style={styles.root}
    >
      <Panel style={styles.panel}>
        <Icon name="scanner" size={48} />
        <View style={[styles.labels, { minWidth: MIN_LABEL_WIDTH * fontScale }]}>
          <PixelText size={14}>{t('title')}</PixelText>
          <Text variant="metadata" color="secondaryText">
            {status}
          </Text>
        </View>
        <View style={styles.action}>
          {isLocked && <Icon name="lock" size={16} color="background" />}
          <Text variant="chip" color="background">
            {action}
          </Text>
        </View>
      </Panel>
    </Touchable>
  );
}

const useStyles = createStyleHook(colors => ({
  root: { marginBottom: 6 },
  panel: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.md,
    padding: 14,
  },
  // The labels take nearly all spare width, so the action grows only when it wraps.
  labels: { flex: 1000, gap: spacing.xs },
  action: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: 36,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.text,
  },
}));
