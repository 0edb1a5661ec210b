import { useState, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { VaultSessionProvider } from '../entities/vault';
import { ToolsContext, type ToolDefinition } from '../shared/navigation';
import { ServicesContext, type Services } from '../shared/services';
import { ThemeContext } from '../shared/theme';
import { createToastStore, ToastContext } from '../shared/ui';
import { ErrorBoundary } from './errors/ErrorBoundary';
import { RootNavigator } from './navigation/RootNavigator';
import { PreferencesProvider } from './providers/PreferencesProvider';
import { QueryProvider } from './providers/QueryProvider';
import { StorageProvider } from './providers/StorageProvider';
import { useSystemPalette } from './providers/useSystemPalette';
import { TOOLS } from './tools';

interface AppProps {
  services: Services;
  tools?: ToolDefinition[];
}

export function App({ services, tools = TOOLS }: AppProps): ReactNode {
  const { SafeAreaProvider } = services;
  // Above the storage, so that a toast survives the remount that follows a restore.
  const [toastStore] = useState(createToastStore);
  return (
    <ServicesContext value={services}>
      <ToolsContext value={tools}>
        <ThemeContext value={useSystemPalette()}>
          <GestureHandlerRootView>
            <SafeAreaProvider>
              <KeyboardProvider>
                <ErrorBoundary>
                  <ToastContext value={toastStore}>
                    <StorageProvider>
                      <QueryProvider>
                        <PreferencesProvider>
                          <VaultSessionProvider>
                            <RootNavigator />
                          </VaultSessionProvider>
                        </PreferencesProvider>
                      </QueryProvider>
                    </StorageProvider>
                  </ToastContext>
                </ErrorBoundary>
              </KeyboardProvider>
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </ThemeContext>
      </ToolsContext>
    </ServicesContext>
  );
}
