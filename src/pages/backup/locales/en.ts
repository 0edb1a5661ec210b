export default {
  backupTitle: 'Back up',
  introTitle: 'One sealed file',
  intro: 'Everything in Holdall, locked with a key that you choose.',
  key: 'Backup key',
  keyHint: 'At least {{minLength}} characters',
  repeatKey: 'Repeat the key',
  keyTooShort: 'Use at least {{minLength}} characters',
  keysDiffer: 'The two keys are not the same',
  keyWarning: 'Write the key down. Without it nobody can open this backup, not even us.',
  createBackup: 'Create backup',
  sealing: 'Sealing the backup',
  checking: 'Checking the backup',

  skipPin: 'Back up without the PIN',
  skipPinTitle: 'Leave out Vault, Files and Images?',
  skipPinMessage: 'They need your PIN. Everything else will be in the backup.',
  skipCardTitle: 'Leave out your letter card?',
  skipCardMessage:
    'This phone cannot read the card’s secret key. Restarting the phone may help. Your letters and everything else can still be backed up.',
  leaveOut: 'Leave out',
  partialBackup: 'This backup was made without the PIN, so it has no Vault, Files or Images.',

  readyTitle: 'Your backup is ready',
  readyMessage: 'Now keep it somewhere other than this phone.',
  deliveredTitle: 'Backup complete',
  deliveredMessage: 'Check that the file arrived, and keep its key somewhere safe.',
  saveTo: 'Save to…',
  leaveTitle: 'Discard this backup?',
  leaveMessage: 'You have not saved or shared it yet.',

  restoreTitle: 'Restore',
  chooseHint: 'Choose your backup file. Its name ends in .holdall.',
  chooseFile: 'Choose file',
  chooseAnotherFile: 'Choose another file',
  opening: 'Opening the file. A large backup can take a few minutes.',
  restore: 'Restore',
  replaceTitle: 'Replace everything?',
  replaceMessage:
    'All that is in Holdall on this phone will be replaced by the backup from {{date}}.',
  replacePartialMessage:
    'All that is in Holdall on this phone will be replaced by the backup from {{date}}. It was made without the PIN, so Vault, Files and Images will be empty.',
  replace: 'Replace',
  partialTitle: 'Restore this backup?',
  restoring: 'Restoring',
  restored: 'Backup restored',

  keyIncorrect: 'Key incorrect',
  notBackup: 'This is not a Holdall backup. Look for a file whose name ends in .holdall.',
  damagedBackup: 'This backup is damaged or incomplete. Nothing was changed. Try another copy.',
  newerBackup: 'This backup was made by a newer Holdall. Update the app, then try again.',
  'notEnoughSpace.backup':
    'Not enough space on this phone for the backup. Free some space, then try again.',
  'notEnoughSpace.restore':
    'Not enough space on this phone. A restore needs twice the size of the file. Free some space, then try again.',
  backupFailed: 'The backup could not be made. Please try again.',
  restoreFailed: 'This file could not be read. Nothing was changed. Please choose it again.',
};
