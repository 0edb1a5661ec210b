export default {
  title: 'Layers',
  heading: 'Guarded Layers',
  introduction: 'A separate space for notes and files, behind a key that only you know.',
  key: 'Key',
  keyPlaceholder: 'At least {{length}} characters',
  keyTooShort: 'Use at least {{length}} characters.',
  recoveryWarning: 'A lost key cannot be recovered. Capitals and spaces count.',
  'tab.notes': 'Notes',
  'tab.files': 'Files',
  noFiles: 'Files kept here open only with your key.',
  unsavedChanges: 'Not saved yet. Free some space before you close Holdall.',
  confirmTitle: 'Repeat your key',
  confirmMessage: 'Type it once more, so that a typo cannot lock away what you add.',
  keyMismatch:
    'That is not the key you opened this with. If the first one had a typo, go back and start again.',
  continue: 'Continue',
};
