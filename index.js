import { App, registerNotificationHandler } from './src/app';
import { platformServices, registerApp } from './src/platform';

registerApp(App, platformServices);
registerNotificationHandler(platformServices);
