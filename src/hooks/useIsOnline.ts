import { useSyncExternalStore } from 'react';
import { useDevice } from '../services/device/DeviceContext';

export function useIsOnline(): boolean {
  const { network } = useDevice();
  return useSyncExternalStore(network.subscribe, network.isConnected);
}
