// The entry point of debug builds. The fake store lets paid tools be tried without a store account.
import { App, registerNotificationHandler, registerPlaybackHandler } from '../src/app';
import { platformServices, registerApp } from '../src/platform';
import { createFakeBilling } from './billing.fake';

const services = { ...platformServices, billing: createFakeBilling(platformServices.clock) };

registerApp(App, services);
registerNotificationHandler(services);
registerPlaybackHandler(services);
