import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { renderWithSessionGuard } from '../../../components/Account/SessionGuard';
import type { LockGateProps } from '../../../components/AppLock/LockGate';
import { useAppSelector } from '../../../shared/redux/hooks';
import { PracticeIdContext } from '../hooks/usePracticeId';
import { NoAccessScreen } from '../NoAccessScreen';

/** Shows `children` to staff only. An expired session hides them but keeps their input. */
function ConsoleGuard({ children }: { children: ReactElement }): ReactElement {
  const { user, isSessionExpired } = useAppSelector(state => state.account);
  if (!user?.practiceId) {
    return <NoAccessScreen isSignedIn={user !== null && !isSessionExpired} />;
  }
  return (
    <PracticeIdContext key={user.practiceId} value={user.practiceId}>
      <View style={isSessionExpired ? styles.hidden : styles.visible}>{children}</View>
      {isSessionExpired && <NoAccessScreen isSignedIn={false} />}
    </PracticeIdContext>
  );
}

/** The `screenLayout` of the console's screens. */
export function renderWithConsoleGuard({ children, ...props }: LockGateProps): ReactElement {
  return renderWithSessionGuard({ ...props, children: <ConsoleGuard>{children}</ConsoleGuard> });
}

const styles = StyleSheet.create({ visible: { flex: 1 }, hidden: { display: 'none' } });
