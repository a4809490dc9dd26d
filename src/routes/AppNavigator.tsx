import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { renderLockGate } from '../components/AppLock/LockGate';
import { useDevice } from '../services/device/DeviceContext';
import { useTheme } from '../styles/ThemeContext';
import { appLockRoutes } from './AppLockRoutes';
import { authRoutes } from './AuthRoutes';
import { consoleRoutes } from './ConsoleRoutes';
import { dailyRoutes } from './DailyRoutes';
import { diaryRoutes } from './DiaryRoutes';
import { emergencyRoutes } from './EmergencyRoutes';
import { moreRoutes } from './MoreRoutes';
import { providersRoutes } from './ProvidersRoutes';
import { receptionRoutes } from './ReceptionRoutes';
import { navigationRef, RootStack } from './rootStack';
import { TabNavigator } from './TabNavigator';
import { useNotificationTaps } from './useNotificationTaps';

export function AppNavigator(): ReactElement {
  const device = useDevice();
  const { colors, colorScheme } = useTheme();
  const [isReady, setIsReady] = useState(false);
  useNotificationTaps(isReady);
  const navigationTheme = {
    ...DefaultTheme,
    dark: colorScheme === 'dark',
    colors: { ...DefaultTheme.colors, background: colors.background },
  };
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationTheme}
      documentTitle={{ enabled: false }}
      onReady={() => {
        setIsReady(true);
        void device.hideSplashScreen();
      }}
    >
      <RootStack.Navigator screenLayout={renderLockGate} screenOptions={{ headerShown: false }}>
        <RootStack.Screen name="Tabs" component={TabNavigator} />
        {providersRoutes}
        {emergencyRoutes}
        {diaryRoutes}
        {dailyRoutes}
        {moreRoutes}
        {appLockRoutes}
        {authRoutes}
        {receptionRoutes}
        {consoleRoutes}
      </RootStack.Navigator>
    </NavigationContainer>
  );
}
