import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useIsOnline } from './useIsOnline';

/**
 * Calls `refresh` on mount, when it or the connection changes, and on return to the foreground.
 * `refresh` must be memoised.
 */
export function useAutoRefresh(refresh: () => unknown): void {
  const isOnline = useIsOnline();
  useEffect(() => {
    refresh();
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active') {
        refresh();
      }
    });
    return () => subscription.remove();
  }, [refresh, isOnline]);
}
