import type { LocalFile } from '../../src/services/device/Files';
import type { Position } from '../../src/services/device/Location';
import type {
  LocalNotification,
  NotificationData,
  ScheduledNotification,
} from '../../src/services/device/Notifications';
import type { PermissionStatus, Unsubscribe } from '../../src/services/device/types';

export interface DeviceSettings {
  /** Added to the host's time. */
  clockOffsetMs: number;
  isConnected: boolean;
  /** Null lets a position request time out. */
  position: Position | null;
  locationPermission: PermissionStatus;
  notificationPermission: PermissionStatus;
  /** How the simulated user answers permission prompts, share sheets and authentication. */
  promptAnswer: 'accept' | 'decline';
  screenLock: 'set' | 'none';
  storageFault: 'none' | 'read' | 'write';
}

export type DeviceEvent =
  | { type: 'call' | 'route' | 'url' | 'shareText' | 'alert'; text: string }
  | { type: 'shareFile' | 'saveFile'; file: LocalFile }
  | { type: 'notification'; notification: LocalNotification }
  | { type: 'systemSettings' };

export const POSITIONS = {
  Köln: { lat: 50.9413, lng: 6.9583 },
  Berlin: { lat: 52.5163, lng: 13.3777 },
  München: { lat: 48.1374, lng: 11.5755 },
};

const DEFAULT_SETTINGS: DeviceSettings = {
  clockOffsetMs: 0,
  isConnected: true,
  position: POSITIONS.Köln,
  locationPermission: 'undetermined',
  notificationPermission: 'undetermined',
  promptAnswer: 'accept',
  screenLock: 'set',
  storageFault: 'none',
};

/** The state behind the stand-in services. The preview panel and the tests control it. */
export class SimulatedDevice {
  settings: DeviceSettings;
  /** What the app handed to the operating system, oldest first. */
  events: DeviceEvent[] = [];
  scheduledNotifications: ScheduledNotification[] = [];
  dismissedNotificationIds: string[] = [];
  readonly notificationOpenListeners = new Set<(data: NotificationData) => void>();
  private readonly listeners = new Set<() => void>();

  constructor(settings: Partial<DeviceSettings> = {}) {
    this.settings = { ...DEFAULT_SETTINGS, ...settings };
  }

  readonly subscribe = (listener: () => void): Unsubscribe => {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  };

  updateSettings(changes: Partial<DeviceSettings>): void {
    this.settings = { ...this.settings, ...changes };
    this.notifyListeners();
  }

  getNow(): Date {
    return new Date(Date.now() + this.settings.clockOffsetMs);
  }

  setTime(instant: string): void {
    this.updateSettings({ clockOffsetMs: Date.parse(instant) - Date.now() });
  }

  recordEvent(event: DeviceEvent): void {
    this.events = [...this.events, event];
    this.notifyListeners();
  }

  openNotification(notification: LocalNotification): void {
    this.notificationOpenListeners.forEach(listener => listener(notification.data));
  }

  requestPermission(name: 'locationPermission' | 'notificationPermission'): PermissionStatus {
    if (this.settings[name] === 'undetermined' || this.settings[name] === 'denied') {
      this.updateSettings({
        [name]: this.settings.promptAnswer === 'accept' ? 'granted' : 'denied',
      });
    }
    return this.settings[name];
  }

  private notifyListeners(): void {
    [...this.listeners].forEach(listener => listener());
  }
}
