import { useContext, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { RootStackParamList } from '../../routes/rootStack';
import type { TabParamList } from '../../routes/TabNavigator';
import { useAppSelector } from '../../shared/redux/hooks';
import { LockExemption } from './LockExemption';
import { LockScreen } from './LockScreen';
import { LockStatusContext } from './LockStatusContext';

type RouteName = keyof RootStackParamList | keyof TabParamList;

const EXEMPT_ROUTE_NAMES: RouteName[] = ['Emergency', 'EmergencyFromLock', 'EmergencyNumbers'];

export interface LockGateProps {
  route: { name: RouteName };
  children: ReactElement;
}

/** Hides a screen without unmounting it, so that a form keeps what was typed. */
function LockGate({ route, children }: LockGateProps): ReactElement {
  const lockStatus = useContext(LockStatusContext);
  const isExempt = useAppSelector(
    ({ appLockSettings }) =>
      EXEMPT_ROUTE_NAMES.includes(route.name) ||
      (route.name === 'EmergencyCard' && appLockSettings.isEmergencyCardReadable),
  );
  if (isExempt) {
    return <LockExemption>{children}</LockExemption>;
  }
  return (
    <>
      <View collapsable={false} style={styles[lockStatus]}>
        {children}
      </View>
      {lockStatus === 'locked' && <LockScreen />}
    </>
  );
}

/** The `screenLayout` of both navigators. Each tab has its own gate, so `Tabs` has none. */
export function renderLockGate({ route, children }: LockGateProps): ReactElement {
  return route.name === 'Tabs' ? children : <LockGate route={route}>{children}</LockGate>;
}

const styles = StyleSheet.create({
  unlocked: { flex: 1 },
  // Unlike `display`, opacity keeps the scroll position and the focus.
  covered: { flex: 1, opacity: 0 },
  locked: { display: 'none' },
});
