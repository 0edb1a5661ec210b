export { formatTimeUntil } from './model/formatTimeUntil';
export { RINGING_TIMEOUT_MS } from './model/listSkippedAlarms';
export {
  getToolId,
  listUpcomingReminders,
  REMINDERS_RESOURCE,
} from './model/listUpcomingReminders';
export { saveScheduledAlarms } from './model/scheduledAlarmRepository';
