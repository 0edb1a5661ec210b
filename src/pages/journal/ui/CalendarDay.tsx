import type { ReactNode } from 'react';
import { View } from 'react-native';
import { commonLocales, useFormatter, useTranslate } from '../../../shared/i18n';
import { createStyleHook, radii, sizes } from '../../../shared/theme';
import { Icon, ICON_BY_MOOD, Text, Touchable } from '../../../shared/ui';
import { journalLocales } from '../locales';
import type { EntrySummary } from '../model/journalRepository';

interface CalendarDayProps {
  day: Date;
  entry: EntrySummary | undefined;
  isOutlined: boolean;
  isFuture: boolean;
  onPress: () => void;
}

export function CalendarDay({
  day,
  entry,
  isOutlined,
  isFuture,
  onPress,
}: CalendarDayProps): ReactNode {
  const t = useTranslate(journalLocales);
  const tCommon = useTranslate(commonLocales);
  const { formatDate } = useFormatter();
  const styles = useStyles();
  const mood = entry?.mood;
  const labelParts = [
    formatDate(day, 'full'),
    entry && t('hasEntry'),
    mood && t('moodValue', { mood: tCommon(`mood.${mood}`) }),
  ];
  return (
    <Touchable
      label={labelParts.filter(Boolean).join(', ')}
      aria-selected={isOutlined}
      onPress={onPress}
      style={styles.root}
    >
      <View style={[styles.face, entry && styles.filledFace, isOutlined && styles.outlinedFace]}>
        <Text
          variant={entry || isOutlined ? 'smallStrong' : 'small'}
          color={isFuture ? 'secondaryText' : 'text'}
        >
          {day.getDate()}
        </Text>
        <View style={styles.marker}>
          {entry && <Icon name={mood ? ICON_BY_MOOD[mood] : 'pencil'} />}
          {!entry && !isFuture && <View style={styles.dot} />}
        </View>
      </View>
    </Touchable>
  );
}

const useStyles = createStyleHook(colors => ({
  root: { padding: 2 },
  face: {
    alignItems: 'center',
    borderWidth: sizes.border,
    borderColor: colors.background,
    borderRadius: radii.control,
  },
  filledFace: { borderColor: colors.strongFill, backgroundColor: colors.strongFill },
  outlinedFace: { borderColor: colors.text },
  marker: { height: 26, justifyContent: 'center' },
  dot: { width: 4, height: 4, backgroundColor: colors.decoration },
}));
