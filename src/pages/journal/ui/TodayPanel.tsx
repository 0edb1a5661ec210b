import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useFormatter, useTranslate } from '../../../shared/i18n';
import { parseLocalDate } from '../../../shared/lib';
import { useServices } from '../../../shared/services';
import { useStoreMutation } from '../../../shared/storage';
import { spacing } from '../../../shared/theme';
import { MoodPicker, Panel, Text, Touchable, type Mood } from '../../../shared/ui';
import { journalLocales } from '../locales';
import { JOURNAL_RESOURCE, useMonthEntries } from '../model/journalQueries';
import { saveMood } from '../model/journalRepository';

/** Records today's mood in one tap, and opens today's entry. */
export function TodayPanel({ today, onOpen }: { today: string; onOpen: () => void }): ReactNode {
  const t = useTranslate(journalLocales);
  const { formatDate } = useFormatter();
  const { clock } = useServices();
  const day = parseLocalDate(today);
  const entry = useMonthEntries(day).data?.find(({ date }) => date === today);
  const prompt = t(entry?.excerpt ? 'continuePrompt' : 'todayPrompt');
  const { mutate: setMood } = useStoreMutation(
    [JOURNAL_RESOURCE],
    ({ database }, mood: Mood | null) =>
      saveMood(database, { date: today, mood, updatedAt: clock.getTime() }),
  );

  return (
    <Panel style={styles.root}>
      <Touchable label={prompt} onPress={onOpen} style={styles.prompt}>
        <Text variant="metadata" color="secondaryText" style={styles.date}>
          {formatDate(day, 'weekdayDayMonth')}
        </Text>
        <Text>{`> ${prompt}`}</Text>
      </Touchable>
      <MoodPicker value={entry?.mood ?? null} onChange={setMood} />
    </Panel>
  );
}

const styles = StyleSheet.create({
  root: { marginVertical: spacing.xs },
  prompt: { gap: spacing.xs, paddingBottom: spacing.md },
  date: { textTransform: 'uppercase' },
});
