import { EmergencyScreen } from '../screens/EmergencyStack/EmergencyScreen';
import { AppLockScreen } from '../screens/MoreStack/AppLockScreen';
import { RootStack } from './rootStack';

export type AppLockParamList = {
  AppLock: undefined;
  /** The Emergency tab's screen, pushed so that the locked screens below it keep their state. */
  EmergencyFromLock: undefined;
};

export const appLockRoutes = (
  <RootStack.Group>
    <RootStack.Screen name="AppLock" component={AppLockScreen} />
    <RootStack.Screen name="EmergencyFromLock" component={EmergencyScreen} />
  </RootStack.Group>
);
