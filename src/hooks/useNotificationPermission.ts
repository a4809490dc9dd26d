import { useCallback, useState } from 'react';
import { useDevice } from '../services/device/DeviceContext';
import type { PermissionStatus } from '../services/device/types';
import { syncAccount } from '../shared/redux/account/syncAccount';
import { useAppDispatch } from '../shared/redux/hooks';
import { applyReminderSchedule } from '../shared/redux/reminders/reminderThunks';
import { useAutoRefresh } from './useAutoRefresh';

interface NotificationPermission {
  /** Null until it has been read. */
  status: PermissionStatus | null;
  /** Shows the system's prompt, and sets up alerts and reminders if the user allows them. */
  requestPermission(): Promise<void>;
}

export function useNotificationPermission(): NotificationPermission {
  const { notifications } = useDevice();
  const dispatch = useAppDispatch();
  const [status, setStatus] = useState<PermissionStatus | null>(null);
  useAutoRefresh(useCallback(() => notifications.getPermission().then(setStatus), [notifications]));
  return {
    status,
    requestPermission: async () => {
      setStatus(await notifications.requestPermission());
      void dispatch(syncAccount());
      await dispatch(applyReminderSchedule());
    },
  };
}
