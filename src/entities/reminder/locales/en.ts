export default {
  inMinutes: 'in {{minutes}} min',
  inHours: 'in {{hours}} h {{minutes}} min',
  inDays: 'in {{days}} d {{hours}} h',
  missedAlarm: 'Alarm missed because the time zone changed',
};
