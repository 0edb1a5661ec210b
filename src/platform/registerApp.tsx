import type { ComponentType, ReactElement } from 'react';
import { AppRegistry } from 'react-native';
import { name as appName } from '../../app.json';
import type { Services } from '../shared/services';

/**
 * Registers everything that native code calls into. Both phone entry points call it, so handlers
 * that run without a screen belong here too.
 */
export function registerApp(App: ComponentType<{ services: Services }>, services: Services): void {
  function Root(): ReactElement {
    return <App services={services} />;
  }
  AppRegistry.registerComponent(appName, () => Root);
}
