export { registerPlaybackHandler } from '../features/play-audio';
export { App } from './App';
export { registerNotificationHandler } from './registerNotificationHandler';
