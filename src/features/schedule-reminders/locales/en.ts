export default {
  'channel.alarm': 'Alarms and timers',
  'channel.timer': 'Rounds and breaks',
  'channel.reminder': 'Reminders',
  snooze: 'Snooze',
  dismiss: 'Dismiss',
  'permission.denied': 'Notifications are off, so nothing will ring.',
  'permission.channelBlocked': 'Some of Holdall’s notifications are off, so this may not ring.',
  'permission.inexact': 'This may ring late until you allow “Alarms & reminders”.',
  schedulingFailed: 'Some reminders could not be set.',
};
