import { useEffect } from 'react';
import { useDevice } from '../services/device/DeviceContext';
import { openAlert } from './openAlert';

/** The app's only listener, because the tap that launched it is reported to the first one. */
export function useNotificationTaps(isNavigationReady: boolean): void {
  const { notifications } = useDevice();
  useEffect(() => {
    if (isNavigationReady) {
      return notifications.subscribeToOpen(data => {
        if (data.source === 'alert') {
          openAlert(data);
        }
      });
    }
  }, [isNavigationReady, notifications]);
}
