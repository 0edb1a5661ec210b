import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTranslate } from '../../../../shared/i18n';
import { createStyleHook, radii, sizes, spacing } from '../../../../shared/theme';
import { Text } from '../../../../shared/ui';
import { timeLocales } from '../../locales';
import type { Lap } from '../../model/laps';

interface LapRowProps {
  lap: Lap;
  formatTime: (centiseconds: number) => string;
}

export function LapRow({ lap, formatTime }: LapRowProps): ReactNode {
  const t = useTranslate(timeLocales);
  const styles = useStyles();
  return (
    <View accessible role="listitem" style={styles.root}>
      <View style={styles.labels}>
        <Text variant="rowTitle">{t('lapNumber', { number: lap.lapNumber })}</Text>
        {lap.rank && (
          <View style={[styles.badge, styles[lap.rank]]}>
            <Text variant="caption" color={lap.rank === 'fastest' ? 'background' : 'text'}>
              {t(lap.rank)}
            </Text>
          </View>
        )}
      </View>
      <View>
        <Text variant="rowTitle" align="right">
          {formatTime(lap.durationCentiseconds)}
        </Text>
        <Text variant="metadata" color="secondaryText" align="right">
          {`[${formatTime(lap.totalCentiseconds)}]`}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  root: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.row,
    paddingVertical: 6,
  },
  labels: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
  },
  badge: {
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderWidth: 1,
    borderColor: colors.text,
    borderRadius: radii.thumbnail,
  },
  fastest: { backgroundColor: colors.text },
  slowest: { borderStyle: 'dashed' },
}));
