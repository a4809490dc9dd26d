import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useAutoRefresh } from '../../hooks/useAutoRefresh';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useServerEvent } from '../../hooks/useServerEvent';
import { useUser } from '../../hooks/useUser';
import { getApiToken } from '../../services/api/apiClient';
import { useDevice } from '../../services/device/DeviceContext';
import { realtimeConnection } from '../../services/realtime/RealtimeConnection';

const retryConnection = (): void => realtimeConnection.retryNow();

/** Holds the socket open while the device is online, and refetches what it may have missed. */
export function useRealtimeConnection(): void {
  const { serverUrl } = useDevice().buildSettings;
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const token = useUser() && getApiToken();

  useAutoRefresh(retryConnection);
  useEffect(() => {
    realtimeConnection.setTarget(isOnline ? { serverUrl, token } : null);
    return () => realtimeConnection.setTarget(null);
  }, [isOnline, serverUrl, token]);

  useServerEvent('connect', () => void queryClient.invalidateQueries());
}
