import { useEffect, type ReactElement, type ReactNode } from 'react';
import { AppState, Keyboard, type AppStateStatus } from 'react-native';
import { coverApp, uncoverApp } from '../../shared/redux/appLock/appLockThunks';
import { selectLockStatus } from '../../shared/redux/appLock/selectors';
import { useAppDispatch, useAppSelector } from '../../shared/redux/hooks';
import { hideToast } from '../common/toast';
import { LockStatusContext } from './LockStatusContext';

export function AppLockProvider({ children }: { children: ReactNode }): ReactElement {
  const dispatch = useAppDispatch();
  const lockStatus = useAppSelector(selectLockStatus);

  useEffect(() => {
    // iOS is `inactive` behind its own prompts, Face ID included, so that state changes nothing.
    function handleAppState(appState: AppStateStatus): void {
      if (appState === 'background') {
        dispatch(coverApp());
      } else if (appState === 'active') {
        dispatch(uncoverApp());
      }
    }
    // On Android the store outlives the activity, so a new interface can start out covered.
    handleAppState(AppState.currentState);
    const subscription = AppState.addEventListener('change', handleAppState);
    return () => subscription.remove();
  }, [dispatch]);

  useEffect(() => {
    if (lockStatus === 'locked') {
      Keyboard.dismiss();
      hideToast();
    }
  }, [lockStatus]);

  return <LockStatusContext value={lockStatus}>{children}</LockStatusContext>;
}
