import { useEffect } from 'react';
import { useDevice } from '../services/device/DeviceContext';
import { useAppDispatch } from '../shared/redux/hooks';
import { openAlert } from './openAlert';
import { openReminder } from './openReminder';

/** The app's only listener, because the tap that launched it is reported to the first one. */
export function useNotificationTaps(isNavigationReady: boolean): void {
  const { notifications } = useDevice();
  const dispatch = useAppDispatch();
  useEffect(() => {
    if (isNavigationReady) {
      return notifications.subscribeToOpen(data => {
        if (data.source === 'alert') {
          openAlert(data);
        } else {
          openReminder(data, dispatch);
        }
      });
    }
  }, [isNavigationReady, notifications, dispatch]);
}
