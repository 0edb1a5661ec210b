import { lightFormat } from 'date-fns/lightFormat';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { commonLocales, useFormatter, useTranslate } from '../../../shared/i18n';
import { parseLocalDate } from '../../../shared/lib';
import { BlockMeter, ClampedText, HighlightedText, Text, TouchableRow } from '../../../shared/ui';
import { journalLocales } from '../locales';
import type { EntrySummary } from '../model/journalRepository';

const MAX_MOOD = 5;

interface EntryRowProps {
  entry: EntrySummary;
  searchText?: string;
  onOpen: (date: string) => void;
}

export const EntryRow = memo(function EntryRow({
  entry,
  searchText,
  onOpen,
}: EntryRowProps): ReactNode {
  const t = useTranslate(journalLocales);
  const tCommon = useTranslate(commonLocales);
  const { formatDate } = useFormatter();
  const { date, mood, excerpt } = entry;
  const day = parseLocalDate(date);
  const moodText = mood === null ? '' : t('moodValue', { mood: tCommon(`mood.${mood}`) });
  return (
    <TouchableRow
      label={[formatDate(day, 'full'), excerpt, moodText].filter(Boolean).join(', ')}
      onPress={() => onOpen(date)}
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
          <HighlightedText text={excerpt || moodText} searchText={searchText} />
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
    </TouchableRow>
  );
});

const styles = StyleSheet.create({
  date: { minWidth: 40 },
  content: { flex: 1, gap: 6 },
  mood: { width: 56 },
});
