export { deleteNote, restoreNote } from './model/deleteNote';
export {
  MAX_PHOTO_COUNT,
  type Note,
  type NotePhoto,
  type NoteSummary,
  type NoteText,
} from './model/note';
export { formatNoteText } from './model/noteHtml';
export {
  addNotePhoto,
  PHOTO_MAX_DIMENSION,
  PhotoLimitError,
  removeNotePhoto,
} from './model/notePhotos';
export { NOTES_RESOURCE, useNote, useNotes } from './model/noteQueries';
export { findNote, listNotes, saveNoteText, setNotePinned } from './model/noteRepository';
