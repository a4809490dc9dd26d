import type { PermissionStatus, Unsubscribe } from './types';

export type NotificationData = Record<string, string>;

export interface LocalNotification {
  /** A notification replaces an earlier one with the same `id`. */
  id: string;
  channel: { id: 'alerts' | 'reminders'; name: string };
  title: string;
  body: string;
  /** Passed to the `subscribeToOpen` listeners when the user taps the notification. */
  data: NotificationData;
}

export interface ScheduledNotification extends LocalNotification {
  triggerAt: Date;
}

export interface Notifications {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  display(notification: LocalNotification): Promise<void>;
  /** Removes those of `ids` that are displayed. */
  dismiss(ids: string[]): Promise<void>;
  /** Makes `notifications` the complete set of pending notifications. */
  replaceSchedule(notifications: ScheduledNotification[]): Promise<void>;
  /** Removes all displayed and pending notifications. */
  cancelAll(): Promise<void>;
  /** Also reports the tap that launched the app. */
  subscribeToOpen(listener: (data: NotificationData) => void): Unsubscribe;
}
