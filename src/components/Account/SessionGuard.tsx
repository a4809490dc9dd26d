import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, type ReactElement } from 'react';
import { useAppSelector } from '../../shared/redux/hooks';
import { renderLockGate } from '../AppLock/LockGate';

/** Opens sign-in above the screen when the session expires while the screen is in front. */
function SessionGuard({ children }: { children: ReactElement }): ReactElement {
  const navigation = useNavigation();
  const isExpired = useAppSelector(state => state.account.isSessionExpired);
  const wasExpiredRef = useRef(isExpired);

  useEffect(() => {
    if (isExpired && !wasExpiredRef.current && navigation.isFocused()) {
      navigation.navigate('SignIn');
    }
    wasExpiredRef.current = isExpired;
  }, [isExpired, navigation]);

  return children;
}

/**
 * The `screenLayout` of screens that use the account; others are never interrupted by sign-in.
 * It replaces the navigator's layout, so it applies the app lock too.
 */
export const renderWithSessionGuard: typeof renderLockGate = props =>
  renderLockGate({ ...props, children: <SessionGuard>{props.children}</SessionGuard> });
