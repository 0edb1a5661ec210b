export { NoteEditorScreen } from './ui/NoteEditorScreen';
export { NoteListScreen } from './ui/NoteListScreen';
