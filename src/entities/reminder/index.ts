export { formatTimeUntil } from './model/formatTimeUntil';
export {
  getToolId,
  listUpcomingReminders,
  REMINDERS_RESOURCE,
} from './model/listUpcomingReminders';
export { saveScheduledAlarms } from './model/scheduledAlarmRepository';
