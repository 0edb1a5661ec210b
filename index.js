import { App, registerNotificationHandler, registerPlaybackHandler } from './src/app';
import { platformServices, registerApp } from './src/platform';

registerApp(App, platformServices);
registerNotificationHandler(platformServices);
registerPlaybackHandler(platformServices);
