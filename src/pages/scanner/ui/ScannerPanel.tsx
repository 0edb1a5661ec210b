import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useTranslate } from '../../../shared/i18n';
import { useAppNavigation } from '../../../shared/navigation';
import { createStyleHook, radii, spacing } from '../../../shared/theme';
import { Icon, Panel, PixelText, Text, Touchable, useFontScale } from '../../../shared/ui';
import { scannerLocales } from '../locales';
import { useDraft } from '../model/scanQueries';

// Two lines are reserved for the status, so that the tools under the panel do not move when the
// draft and the entitlement load.
const TITLE_HEIGHT = 22;
const STATUS_HEIGHT = 34;
// The gutters, padding and icon; then the labels and the longest action, at the default text size.
const DECORATION_WIDTH = 144;
const MIN_TEXT_WIDTH = 216;

export function ScannerPanel({ isLocked }: { isLocked: boolean }): ReactNode {
  const t = useTranslate(scannerLocales);
  const styles = useStyles();
  const fontScale = useFontScale();
  const isStacked = useWindowDimensions().width < DECORATION_WIDTH + MIN_TEXT_WIDTH * fontScale;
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
      <Panel style={[styles.panel, !isStacked && styles.row]}>
        <View style={[styles.row, !isStacked && styles.fill]}>
          <Icon name="scanner" size={48} />
          <View style={[styles.labels, { minHeight: TITLE_HEIGHT + STATUS_HEIGHT * fontScale }]}>
            <PixelText size={14}>{t('title')}</PixelText>
            <Text variant="metadata" color="secondaryText">
              {status}
            </Text>
          </View>
        </View>
        <View style={[styles.action, isStacked && styles.stackedAction]}>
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
  panel: { gap: spacing.sm, paddingHorizontal: 14, paddingVertical: 10 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  fill: { flex: 1 },
  labels: { flex: 1, justifyContent: 'center', gap: spacing.xs },
  stackedAction: { marginBottom: spacing.xs },
  action: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: 36,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
    backgroundColor: colors.text,
  },
}));
