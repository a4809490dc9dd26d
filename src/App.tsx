import { QueryClientProvider } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { DiaryGate } from './components/App/DiaryGate';
import { ErrorBoundary } from './components/App/ErrorBoundary';
import { ReminderSync } from './components/App/ReminderSync';
import { ServerSync } from './components/App/ServerSync';
import { StoreProvider } from './components/App/StoreProvider';
import { ThemeProvider } from './components/App/ThemeProvider';
import { AppLockProvider } from './components/AppLock/AppLockProvider';
import { ConfirmProvider } from './components/common/ConfirmProvider';
import { AppNavigator } from './routes/AppNavigator';
import { ConsoleUpdates } from './screens/ConsoleStack/components/ConsoleUpdates';
import { createQueryClient } from './services/api/queryClient';
import { DeviceContext } from './services/device/DeviceContext';
import type { DeviceServices } from './services/device/DeviceServices';
import { useAppSelector } from './shared/redux/hooks';
import type { StoreLoader } from './shared/redux/store';

interface AppProps {
  services: DeviceServices;
  loadStore: StoreLoader;
}

export function App({ services, loadStore }: AppProps): ReactElement {
  const [queryClient] = useState(() => createQueryClient(services.network));
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <DeviceContext value={services}>
          <QueryClientProvider client={queryClient}>
            <ThemeProvider setting="system">
              <ErrorBoundary>
                <StoreProvider loadStore={loadStore}>
                  <AppContent />
                </StoreProvider>
              </ErrorBoundary>
            </ThemeProvider>
          </QueryClientProvider>
        </DeviceContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function AppContent(): ReactElement {
  const themeSetting = useAppSelector(state => state.settings.theme);
  return (
    <ThemeProvider setting={themeSetting}>
      <AppLockProvider>
        <ConfirmProvider>
          <DiaryGate>
            <ServerSync />
            <ReminderSync />
            <ConsoleUpdates />
            <AppNavigator />
          </DiaryGate>
        </ConfirmProvider>
      </AppLockProvider>
    </ThemeProvider>
  );
}
