import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  NOTES_RESOURCE,
  saveNoteText,
  useNote,
  type Note,
  type NoteText,
} from '../../../entities/note';
import { SaveErrorNotice, SaveStatus, useAutosavedDraft } from '../../../features/autosave-draft';
import { useTranslate } from '../../../shared/i18n';
import { useServices, type RichTextInputHandle, type TextFormat } from '../../../shared/services';
import { spacing } from '../../../shared/theme';
import { QueryScreen, Screen } from '../../../shared/ui';
import { noteBrowserLocales } from '../locales';
import { EditorActions } from './EditorActions';
import { FormatToolbar } from './FormatToolbar';
import { NotePhotos } from './NotePhotos';
import { TitleInput } from './TitleInput';
import { usePhotoImport } from './usePhotoImport';

interface NoteEditorProps {
  noteId: string;
  /** Null while the note has no content. */
  note: Note | null;
}

function NoteEditor({ noteId, note }: NoteEditorProps): ReactNode {
  const t = useTranslate(noteBrowserLocales);
  const { clock, RichTextInput } = useServices();
  const inputRef = useRef<RichTextInputHandle>(null);
  const [initialNote] = useState(note);
  const [activeFormats, setActiveFormats] = useState<TextFormat[]>([]);
  const initialText: NoteText = {
    title: initialNote?.title ?? '',
    bodyHtml: initialNote?.bodyHtml ?? '',
  };
  // Clearing the text deletes the row. The next keystroke creates it again, with its pin.
  const [isPinned, setIsPinned] = useState(false);
  if (note && note.isPinned !== isPinned) setIsPinned(note.isPinned);

  const draft = useAutosavedDraft(NOTES_RESOURCE, initialText, ({ database }, text) =>
    saveNoteText(database, noteId, { ...text, isPinned }, clock.getTime()),
  );
  const photos = note?.photos ?? [];
  const { requestPhoto, importPastedImages, photoDialogs } = usePhotoImport(noteId, photos.length);

  return (
    <Screen
      title={t('note')}
      actions={<EditorActions noteId={noteId} note={note} draft={draft} />}
      footer={
        draft.saveError && <SaveErrorNotice error={draft.saveError} onRetry={draft.flushDraft} />
      }
      bottomBar={
        <FormatToolbar
          activeFormats={activeFormats}
          onToggleFormat={format => inputRef.current?.toggleFormat(format)}
          onAddPhoto={requestPhoto}
        />
      }
    >
      <View style={styles.content}>
        <View>
          <TitleInput
            initialTitle={initialText.title}
            onChangeTitle={title => draft.updateDraft({ title })}
            onSubmit={() => inputRef.current?.focus()}
          />
          <SaveStatus savedAt={note?.updatedAt ?? null} hasError={draft.saveError !== null} />
        </View>
        {photos.length > 0 && <NotePhotos noteId={noteId} photos={photos} />}
        <RichTextInput
          ref={inputRef}
          label={t('noteText')}
          placeholder={t('textPlaceholder')}
          initialHtml={initialText.bodyHtml}
          autoFocus={initialNote === null}
          onChangeHtml={bodyHtml => draft.updateDraft({ bodyHtml })}
          onChangeFormats={setActiveFormats}
          onPasteImages={importPastedImages}
        />
      </View>
      {photoDialogs}
    </Screen>
  );
}

/** Edits a note of the current store. An unused `noteId` starts a note, stored once it has content. */
export function NoteEditorScreen({ noteId }: { noteId: string }): ReactNode {
  const t = useTranslate(noteBrowserLocales);
  const { data: note, isError, refetch } = useNote(noteId);
  // `QueryScreen` reads null as a deleted record, so the note is wrapped.
  const data = note === undefined ? undefined : { note };
  return (
    <QueryScreen title={t('note')} query={{ data, isError, refetch }}>
      {loaded => <NoteEditor key={noteId} noteId={noteId} note={loaded.note} />}
    </QueryScreen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, marginTop: -spacing.sm },
});
