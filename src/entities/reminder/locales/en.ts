export default {
  inMinutes: 'in {{minutes}} min',
  inHours: 'in {{hours}} h {{minutes}} min',
  inWholeHours: 'in {{hours}} h',
  inDays: 'in {{days}} d {{hours}} h',
  inWholeDays: 'in {{days}} d',
  missedAlarm: 'Alarm missed because the time zone changed',
};
