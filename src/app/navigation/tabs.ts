import { AgendaScreen } from '../../pages/agenda';
import { HomeScreen } from '../../pages/home';
import { SettingsScreen } from '../../pages/settings';

/** Each `name` is also the key of the tab's label. */
export const TABS = [
  { name: 'home', icon: 'grid-2x2-2', component: HomeScreen },
  { name: 'agenda', icon: 'calendar', component: AgendaScreen },
  { name: 'settings', icon: 'settings-cog', component: SettingsScreen },
] as const;
