import { focusManager, onlineManager, QueryClient } from '@tanstack/react-query';
import { AppState } from 'react-native';
import type { Network } from '../device/Network';

export function createQueryClient(network: Network): QueryClient {
  onlineManager.setEventListener(setOnline => {
    setOnline(network.isConnected());
    return network.subscribe(() => setOnline(network.isConnected()));
  });
  focusManager.setEventListener(setFocused => {
    const subscription = AppState.addEventListener('change', state =>
      setFocused(state === 'active'),
    );
    return () => subscription.remove();
  });
  return new QueryClient({
    defaultOptions: {
      // Offline calls fail at once instead of pausing, so screens can say "No connection".
      queries: { networkMode: 'always', refetchOnReconnect: true, retry: false },
      mutations: { networkMode: 'always' },
    },
  });
}
