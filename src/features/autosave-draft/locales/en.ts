export default {
  savesWhileTyping: 'Saved as you type',
  savedAt: 'Saved · {{time}}',
  notSaved: 'Not saved',
  saveFailed: 'Your latest changes could not be saved.',
  tooLong: 'This is too long to save. The limit is {{limit}} characters, including formatting.',
};
