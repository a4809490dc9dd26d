import notifee, { EventType, type Event, type Notification } from '@notifee/react-native';
import { Platform } from 'react-native';
import type { NotificationData, Notifications } from '../device/Notifications';

// Android reports the tap that launches the app as an event and as the initial notification.
const DUPLICATE_TAP_WINDOW_MS = 10_000;

export interface NotificationEvents {
  subscribeToOpen: Notifications['subscribeToOpen'];
  /** Must be called at start: notifee drops the events that arrive without a handler. */
  listen(onReminderDelivered: () => Promise<void>): void;
}

function isReminder({ android, ios }: Notification): boolean {
  return (android?.channelId ?? ios?.threadId) === 'reminders';
}

export function createNotificationEvents(): NotificationEvents {
  const listeners = new Set<(data: NotificationData) => void>();
  let unreportedData: NotificationData | undefined;
  let lastTap: { id?: string; timeMs: number } | undefined;
  let hasReadInitialNotification = false;

  function reportPendingTap(): void {
    const data = unreportedData;
    if (data && listeners.size > 0) {
      unreportedData = undefined;
      listeners.forEach(listener => listener(data));
    }
  }

  function handleTap({ id, data = {} }: Notification): void {
    if (lastTap && lastTap.id === id && Date.now() - lastTap.timeMs < DUPLICATE_TAP_WINDOW_MS) {
      return;
    }
    lastTap = { id, timeMs: Date.now() };
    unreportedData = data as NotificationData;
    reportPendingTap();
  }

  return {
    subscribeToOpen(listener) {
      listeners.add(listener);
      reportPendingTap();
      if (Platform.OS === 'android' && !hasReadInitialNotification) {
        hasReadInitialNotification = true;
        void notifee
          .getInitialNotification()
          .then(initial => initial && handleTap(initial.notification));
      }
      return () => void listeners.delete(listener);
    },

    listen(onReminderDelivered) {
      const handleEvent = async ({ type, detail: { notification } }: Event): Promise<void> => {
        if (notification && type === EventType.PRESS) {
          handleTap(notification);
        } else if (notification && type === EventType.DELIVERED && isReminder(notification)) {
          await onReminderDelivered();
        }
      };
      notifee.onForegroundEvent(handleEvent);
      notifee.onBackgroundEvent(handleEvent);
    },
  };
}
