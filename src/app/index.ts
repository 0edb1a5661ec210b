export { App } from './App';
export { registerNotificationHandler } from './registerNotificationHandler';
