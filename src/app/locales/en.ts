export default {
  home: 'Home',
  agenda: 'Agenda',
  settings: 'Settings',
  errorTitle: 'Sorry',
  crashMessage: 'Something went wrong on this screen. Everything you saved is still here.',
  storageMessage:
    'Holdall could not open your data, and has left it untouched. Restart the phone and try again. Do not reinstall: that would erase it.',
  newerDataMessage: 'Your data was saved by a newer Holdall. Update the app to open it.',
};
