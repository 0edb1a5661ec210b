import { lightFormat } from 'date-fns/lightFormat';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { commonLocales, useFormatter, useTranslate } from '../../../shared/i18n';
import { parseLocalDate } from '../../../shared/lib';
import { createStyleHook, spacing } from '../../../shared/theme';
import { BlockMeter, ClampedText, Text, Touchable } from '../../../shared/ui';
import { journalLocales } from '../locales';
import type { EntrySummary } from '../model/journalRepository';

const MAX_MOOD = 5;

interface EntryRowProps {
  entry: EntrySummary;
  onOpen: (date: string) => void;
}

export function EntryRow({ entry: { date, mood, excerpt }, onOpen }: EntryRowProps): ReactNode {
  const t = useTranslate(journalLocales);
  const tCommon = useTranslate(commonLocales);
  const { formatDate } = useFormatter();
  const styles = useStyles();
  const day = parseLocalDate(date);
  const moodText = mood === null ? '' : t('moodValue', { mood: tCommon(`mood.${mood}`) });
  return (
    <Touchable
      label={[formatDate(day, 'full'), excerpt, moodText].filter(Boolean).join(', ')}
      onPress={() => onOpen(date)}
      style={styles.root}
      pressedStyle={styles.pressed}
    >
      <View style={styles.date}>
        <Text variant="title">{lightFormat(day, 'dd')}</Text>
        <Text variant="metadata" color="secondaryText">
          {formatDate(day, 'weekdayShort')}
        </Text>
      </View>
      <View style={styles.content}>
        <ClampedText
          variant="small"
          color={excerpt === '' ? 'secondaryText' : 'text'}
          numberOfLines={2}
        >
          {excerpt || moodText}
        </ClampedText>
        {mood !== null && (
          <BlockMeter
            fraction={mood / MAX_MOOD}
            blockCount={MAX_MOOD}
            blockHeight={8}
            style={styles.mood}
          />
        )}
      </View>
    </Touchable>
  );
}

const useStyles = createStyleHook(colors => ({
  root: {
    flexDirection: 'row',
    gap: spacing.md,
    marginHorizontal: -spacing.gutter,
    paddingHorizontal: spacing.gutter,
    paddingVertical: 10,
  },
  pressed: { backgroundColor: colors.fill },
  date: { minWidth: 40 },
  content: { flex: 1, gap: 6 },
  mood: { width: 56 },
}));
