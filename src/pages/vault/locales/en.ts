export default {
  title: 'Vault',
  'tab.files': 'Files',
  'tab.images': 'Images',
  'empty.files': 'Files in the Vault are encrypted. Add some, or move them in from Files.',
  'empty.images': 'Photos in the Vault are encrypted. Add some, or move them in from Images.',
  security: 'Security',
  summaryTitle: 'Unlocked',
  summary: 'Vault, Files and Images lock again after a minute away from Holdall.',
  unlocking: 'Unlocking',
  changePin: 'Change PIN',
  pinChanged: 'PIN changed',
  lockNow: 'Lock now',
  recoveryWarning:
    'A forgotten PIN cannot be reset. A restored backup needs the PIN that you had when you made it.',
};
