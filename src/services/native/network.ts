import NetInfo from '@react-native-community/netinfo';
import type { Network } from '../device/Network';

export function createNetwork(): Network {
  const listeners = new Set<() => void>();
  let isConnected = true;

  // By default NetInfo polls a Google host on iOS.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(state => {
    const wasConnected = isConnected;
    isConnected = state.isConnected ?? true;
    if (isConnected !== wasConnected) {
      listeners.forEach(listener => listener());
    }
  });

  return {
    isConnected: () => isConnected,
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
