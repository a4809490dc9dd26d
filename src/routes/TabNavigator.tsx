import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { renderLockGate } from '../components/AppLock/LockGate';
import { DiaryScreen } from '../screens/DiaryStack/DiaryScreen';
import { EmergencyScreen } from '../screens/EmergencyStack/EmergencyScreen';
import { MoreScreen } from '../screens/MoreStack/MoreScreen';
import { ProviderListScreen } from '../screens/ProvidersStack/ProviderListScreen';
import { TabBar } from './TabBar';

export type TabParamList = {
  Providers: undefined;
  Emergency: undefined;
  Diary: undefined;
  More: undefined;
};

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactElement {
  return (
    <Tab.Navigator
      screenLayout={renderLockGate}
      screenOptions={{ headerShown: false }}
      tabBar={props => <TabBar {...props} />}
    >
      <Tab.Screen name="Providers" component={ProviderListScreen} />
      <Tab.Screen name="Emergency" component={EmergencyScreen} />
      <Tab.Screen name="Diary" component={DiaryScreen} />
      <Tab.Screen name="More" component={MoreScreen} />
    </Tab.Navigator>
  );
}
