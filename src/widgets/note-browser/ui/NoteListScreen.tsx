import { useCallback, useState, type ReactNode } from 'react';
import { useNotes, type NoteSummary } from '../../../entities/note';
import { commonLocales, useFormatter, useTranslate } from '../../../shared/i18n';
import { generateId } from '../../../shared/lib';
import { useOpenRoute, type RouteTarget } from '../../../shared/navigation';
import { isListEmpty } from '../../../shared/storage';
import {
  ActionSheet,
  EmptyState,
  IconButton,
  NoResultsState,
  PagedList,
  Screen,
  SearchField,
  type SheetAction,
} from '../../../shared/ui';
import { noteBrowserLocales } from '../locales';
import { NoteRow } from './NoteRow';
import { useNoteActions } from './useNoteActions';

interface NoteListScreenProps {
  title: string;
  /** Shown under the header in every state. */
  tabs?: ReactNode;
  /** Returns the route that renders `NoteEditorScreen` on the same store. */
  getEditorRoute: (noteId: string) => RouteTarget;
}

/** The notes of the current store, with search. */
export function NoteListScreen({ title, tabs, getEditorRoute }: NoteListScreenProps): ReactNode {
  const t = useTranslate(noteBrowserLocales);
  const tCommon = useTranslate(commonLocales);
  const { formatDateGroup } = useFormatter();
  const openRoute = useOpenRoute();
  const [searchText, setSearchText] = useState('');
  const [menuNote, setMenuNote] = useState<NoteSummary | null>(null);
  const notes = useNotes(searchText);
  const { togglePin, shareNote, deleteWithUndo } = useNoteActions();

  const hasNoNotes = isListEmpty(notes, searchText !== '');
  const openNote = useCallback(
    (noteId: string) => openRoute(getEditorRoute(noteId)),
    [getEditorRoute, openRoute],
  );
  const addNote = (): void => openNote(generateId());
  const getMenuActions = (note: NoteSummary): SheetAction[] => [
    { icon: 'bookmark', label: t(note.isPinned ? 'unpin' : 'pin'), onPress: () => togglePin(note) },
    { icon: 'share', label: t('shareAsText'), onPress: () => shareNote(note.id) },
    {
      icon: 'trash',
      label: tCommon('delete'),
      isDestructive: true,
      onPress: () => deleteWithUndo(note.id),
    },
  ];

  return (
    <Screen
      title={title}
      layout="fullBleed"
      subheader={
        <>
          {tabs}
          {!hasNoNotes && (
            <SearchField label={t('searchNotes')} value={searchText} onChangeText={setSearchText} />
          )}
        </>
      }
      floatingAction={
        !hasNoNotes && (
          <IconButton variant="floating" icon="plus" label={t('newNote')} onPress={addNote} />
        )
      }
    >
      <PagedList
        query={notes}
        getKey={note => note.id}
        getGroupTitle={note => (note.isPinned ? t('pinned') : formatDateGroup(note.updatedAt))}
        renderItem={note => (
          <NoteRow note={note} searchText={searchText} onOpen={openNote} onOpenMenu={setMenuNote} />
        )}
        emptyState={
          hasNoNotes ? (
            <EmptyState icon="content-files-notepad" message={t('empty')} onAdd={addNote} />
          ) : (
            <NoResultsState query={searchText} />
          )
        }
      />
      {menuNote && (
        <ActionSheet
          title={menuNote.title || t('photoNote')}
          isUserTitle
          actions={getMenuActions(menuNote)}
          onClose={() => setMenuNote(null)}
        />
      )}
    </Screen>
  );
}
