import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useEntitlementRecheck } from '../../entities/entitlement';
import { usePlaybackSession } from '../../features/play-audio';
import { useRecordingRecovery } from '../../features/record-route';
import { useReminderScheduler } from '../../features/schedule-reminders';
import { IncomingLetterListener } from '../../pages/letters';
import { MiniPlayer } from '../../widgets/mini-player';
import { TabBar } from './TabBar';
import { TABS } from './tabs';

const Tab = createBottomTabNavigator();

export function MainTabs(): ReactNode {
  useEntitlementRecheck();
  usePlaybackSession();
  useRecordingRecovery();
  useReminderScheduler();
  return (
    <>
      <IncomingLetterListener />
      <Tab.Navigator
        screenOptions={{ headerShown: false }}
        tabBar={props => (
          <>
            <MiniPlayer />
            <TabBar {...props} />
          </>
        )}
      >
        {TABS.map(({ name, getComponent }) => (
          <Tab.Screen key={name} name={name} getComponent={getComponent} />
        ))}
      </Tab.Navigator>
    </>
  );
}
