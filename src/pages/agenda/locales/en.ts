export default {
  title: 'Agenda',
  tomorrow: 'Tomorrow',
  empty: 'Running timers, alarms and reminders show up here.',
  addAlarm: 'Add an alarm',
  nothingUpcoming: 'Nothing else in the next 7 days.',
  incomplete: 'Some reminders could not be loaded.',
};
