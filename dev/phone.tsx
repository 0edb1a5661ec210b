// The entry point of debug builds. The fake store lets paid tools be tried without a store account.
import { App } from '../src/app';
import { platformServices, registerApp } from '../src/platform';
import { createFakeBilling } from './billing.fake';

registerApp(App, { ...platformServices, billing: createFakeBilling(platformServices.clock) });
