import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import {
  DraftTextInput,
  SaveErrorNotice,
  SaveStatus,
  useAutosavedDraft,
} from '../../../features/autosave-draft';
import { commonLocales, useTranslate } from '../../../shared/i18n';
import { formatLocalDate } from '../../../shared/lib';
import type { ScreenProps } from '../../../shared/navigation';
import { useServices } from '../../../shared/services';
import { IconButton, MoodPicker, QueryScreen, Screen, useToast } from '../../../shared/ui';
import { journalLocales } from '../locales';
import { JOURNAL_RESOURCE, useJournalDay, type JournalDay } from '../model/journalQueries';
import { saveEntry, type EntryContent } from '../model/journalRepository';
import { DateButton } from './DateButton';
import { useChangeDate } from './useChangeDate';
import { useDeleteEntry } from './useDeleteEntry';

function EntryEditor({ date, entry }: JournalDay): ReactNode {
  const t = useTranslate(journalLocales);
  const tCommon = useTranslate(commonLocales);
  const { clock } = useServices();
  const [content, setContent] = useState<EntryContent>({
    body: entry?.body ?? '',
    mood: entry?.mood ?? null,
  });
  const draft = useAutosavedDraft(JOURNAL_RESOURCE, content, ({ database }, savedContent) =>
    saveEntry(database, { ...savedContent, date, updatedAt: clock.getTime() }),
  );
  const changeDate = useChangeDate(date, draft);
  const deleteWithUndo = useDeleteEntry(date, draft);
  const isToday = date === formatLocalDate(clock.getTime());

  function updateContent(changes: Partial<EntryContent>): void {
    draft.updateDraft(changes);
    setContent(draft.getDraft());
  }

  return (
    <Screen
      title={t('entry')}
      actions={
        <IconButton
          icon="trash"
          label={tCommon('delete')}
          isDisabled={entry === null}
          onPress={deleteWithUndo}
        />
      }
      footer={
        draft.saveError && <SaveErrorNotice error={draft.saveError} onRetry={draft.flushDraft} />
      }
    >
      <View>
        <DateButton date={date} onChange={changeDate} />
        <SaveStatus savedAt={entry?.updatedAt ?? null} hasError={draft.saveError !== null} />
      </View>
      <MoodPicker value={content.mood} onChange={mood => updateContent({ mood })} />
      <DraftTextInput
        aria-label={t('entryText')}
        placeholder={t(isToday ? 'todayPrompt' : 'dayPrompt')}
        value={content.body}
        onChangeText={body => updateContent({ body })}
        autoFocus={content.body === ''}
      />
    </Screen>
  );
}

export default function EntryScreen({ route }: ScreenProps<'JournalEntry'>): ReactNode {
  const t = useTranslate(journalLocales);
  const query = useJournalDay(route.params.date);
  const { hideToast } = useToast();
  // An Undo pressed now would restore text that the open editor's next save overwrites.
  useEffect(() => {
    hideToast();
  }, [hideToast]);

  return (
    <QueryScreen title={t('entry')} query={query}>
      {day => <EntryEditor key={day.date} {...day} />}
    </QueryScreen>
  );
}
