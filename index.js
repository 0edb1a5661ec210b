import { App } from './src/app';
import { platformServices, registerApp } from './src/platform';

registerApp(App, platformServices);
