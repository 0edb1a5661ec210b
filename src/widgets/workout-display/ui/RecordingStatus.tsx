import type { ReactNode } from 'react';
import { View } from 'react-native';
import {
  isTimeOnly,
  useRecorderAction,
  useRecorderState,
  type GpsStatus,
} from '../../../features/record-route';
import { commonLocales, useTranslate } from '../../../shared/i18n';
import { useCurrentTime, useServices } from '../../../shared/services';
import { createStyleHook, radii, spacing } from '../../../shared/theme';
import { Icon, Notice, Text } from '../../../shared/ui';
import { displayLocales } from '../locales';

const SIGNAL_TIMEOUT_MS = 15_000;
// A larger badge would cover the top of the route.
const MAX_BADGE_FONT_SCALE = 1.4;

/** A lost signal causes no event, so it shows as the absence of recent fixes. */
function useGpsStatus(): GpsStatus {
  const { status, reportedAt } = useRecorderState(({ gps }) => gps);
  const hasTimedOut = useCurrentTime(1000) - reportedAt > SIGNAL_TIMEOUT_MS;
  return hasTimedOut && !isTimeOnly(status) ? 'searching' : status;
}

export function MapStatus({
  isPaused,
  hasRoute,
}: Record<'isPaused' | 'hasRoute', boolean>): ReactNode {
  const t = useTranslate(displayLocales);
  const styles = useStyles();
  const status = useGpsStatus();
  const statusLabel = t(isTimeOnly(status) ? 'timeOnly' : `gps.${status}`);
  const color = isPaused ? 'background' : 'text';
  return (
    <>
      <View aria-live="polite" style={[styles.badge, isPaused && styles.pausedBadge]}>
        <Icon name={isPaused ? 'pause' : 'gps'} size={18} color={color} />
        <Text variant="caption" color={color} maxFontSizeMultiplier={MAX_BADGE_FONT_SCALE}>
          {isPaused ? t('paused') : statusLabel}
        </Text>
      </View>
      {!hasRoute && (
        <View style={styles.hint}>
          <Icon name="map-navigation-pin-location-trip" size={48} color="secondaryText" />
          <Text variant="small" color="secondaryText" align="center">
            {t(status === 'good' || isPaused ? 'routeHint' : 'searchingHint')}
          </Text>
        </View>
      )}
    </>
  );
}

export function RecordingNotices(): ReactNode {
  const t = useTranslate(displayLocales);
  const tCommon = useTranslate(commonLocales);
  const { permissions } = useServices();
  const runAction = useRecorderAction();
  const { status, isForegroundOnly } = useRecorderState(({ gps }) => gps);
  const hasWriteFailure = useRecorderState(state => state.hasWriteFailure);

  const settingsAction = {
    label: tCommon('openSettings'),
    onPress: () => permissions.openSettings(),
  };
  const retryAction = {
    label: tCommon('tryAgain'),
    onPress: () => runAction(recorder => recorder.restartTracking()),
  };
  return (
    <>
      {isTimeOnly(status) && (
        <Notice
          message={t(`gpsNotice.${status}`)}
          action={status === 'unavailable' ? retryAction : settingsAction}
        />
      )}
      {isForegroundOnly && <Notice isError message={t('foregroundOnly')} action={retryAction} />}
      {hasWriteFailure && <Notice isError message={t('writeFailure')} />}
    </>
  );
}

const useStyles = createStyleHook(colors => ({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: 6,
    margin: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
    backgroundColor: colors.background,
  },
  pausedBadge: { backgroundColor: colors.text },
  hint: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.xl,
    paddingBottom: spacing.xxl,
  },
}));
