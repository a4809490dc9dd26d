import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, type ReactElement } from 'react';
import { useAppSelector } from '../../shared/redux/hooks';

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

/** The `screenLayout` of screens that use the account. Others are never interrupted by sign-in. */
export function renderWithSessionGuard({ children }: { children: ReactElement }): ReactElement {
  return <SessionGuard>{children}</SessionGuard>;
}
