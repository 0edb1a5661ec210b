import {
  CommonActions,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { useCallback, useMemo, type ReactNode } from 'react';
import { OpenRouteContext, type RouteTarget } from '../../shared/navigation';
import { useColors } from '../../shared/theme';
import { ConfirmProvider, OverlayProvider } from '../../shared/ui';
import { RootStack } from './RootStack';

export function RootNavigator(): ReactNode {
  const { background, isDark } = useColors();
  const navigationRef = useNavigationContainerRef();

  const openRoute = useCallback(
    ({ name, params }: RouteTarget) => navigationRef.dispatch(CommonActions.navigate(name, params)),
    [navigationRef],
  );
  const theme = useMemo(
    () => ({ ...DefaultTheme, dark: isDark, colors: { ...DefaultTheme.colors, background } }),
    [background, isDark],
  );

  return (
    <NavigationContainer ref={navigationRef} theme={theme}>
      <OpenRouteContext value={openRoute}>
        <OverlayProvider>
          <ConfirmProvider>
            <RootStack />
          </ConfirmProvider>
        </OverlayProvider>
      </OpenRouteContext>
    </NavigationContainer>
  );
}
