import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ComponentType, type ReactNode } from 'react';
import { isSetUpSetting } from '../../entities/settings';
import { backupScreens } from '../../pages/backup';
import { LifetimeGate, lifetimeScreens } from '../../pages/lifetime';
import { searchScreens } from '../../pages/search';
import { settingsScreens } from '../../pages/settings';
import { welcomeScreens } from '../../pages/welcome';
import { useTools, type ScreenMap, type ToolDefinition } from '../../shared/navigation';
import { useSetting } from '../../shared/storage';
import { LoadingBoundary } from '../../shared/ui';
import { LoadingScreen } from '../LoadingScreen';
import { MainTabs } from './MainTabs';

const Stack = createNativeStackNavigator();

/** Every route of a paid tool passes through `LifetimeGate`, however it was reached. */
function renderScreens(screens: ScreenMap, tool?: ToolDefinition): ReactNode {
  // `ScreenMap` has matched each component to its route, and `Object.entries` loses that pairing.
  const entries = Object.entries(screens) as [string, ComponentType][];
  return entries.map(([name, component]) => (
    <Stack.Screen
      key={name}
      name={name}
      component={component}
      layout={({ children }) => (
        <LoadingBoundary fallback={<LoadingScreen />}>
          {tool?.isPaid ? <LifetimeGate tool={tool}>{children}</LifetimeGate> : children}
        </LoadingBoundary>
      )}
    />
  ));
}

export function RootStack(): ReactNode {
  const [isSetUp] = useSetting(isSetUpSetting);
  const tools = useTools();
  return (
    // From iOS 26, a full-screen back gesture would compete with pagers and sliders.
    <Stack.Navigator screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }}>
      {isSetUp ? (
        <>
          {renderScreens({
            Tabs: MainTabs,
            ...searchScreens,
            ...settingsScreens,
            ...backupScreens,
            ...lifetimeScreens,
          })}
          {tools.map(tool => renderScreens(tool.screens, tool))}
        </>
      ) : (
        renderScreens({ ...welcomeScreens, Restore: backupScreens.Restore })
      )}
    </Stack.Navigator>
  );
}
