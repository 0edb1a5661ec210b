import { AgendaScreen } from '../../pages/agenda';
import { HomeScreen } from '../../pages/home';
import { SettingsScreen } from '../../pages/settings';

/**
 * Each `name` is also the key of the tab's label. Metro inlines each import at its use, so
 * `getComponent` defers the evaluation of a screen until its tab is first opened.
 */
export const TABS = [
  { name: 'home', icon: 'grid-2x2-2', getComponent: () => HomeScreen },
  { name: 'agenda', icon: 'calendar', getComponent: () => AgendaScreen },
  { name: 'settings', icon: 'settings-cog', getComponent: () => SettingsScreen },
] as const;
