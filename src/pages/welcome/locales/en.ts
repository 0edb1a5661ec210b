export default {
  tagline: 'Your everyday tools.\nKept only on this phone.',
  promises: 'no account · no cloud · no ads',
  startFresh: 'Start fresh',
  restoreBackup: 'Restore backup',
};
