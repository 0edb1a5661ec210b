export { handleNotificationEvent } from './model/handleNotificationEvent';
export { useRequestReminderPermission } from './model/permissionQueries';
export { ReminderPermissionNotice } from './ui/ReminderPermissionNotice';
export { useReminderScheduler } from './ui/useReminderScheduler';
