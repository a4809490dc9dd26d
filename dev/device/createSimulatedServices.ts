import type { Clock } from '../../src/services/device/Clock';
import type { DeviceServices } from '../../src/services/device/DeviceServices';
import type { Location } from '../../src/services/device/Location';
import type { Notifications } from '../../src/services/device/Notifications';
import type { ShareResult } from '../../src/services/device/Sharing';
import { MINUTE_MS } from '../../src/shared/domain/durations';
import { createFakePushGateway } from './createFakePushGateway';
import type { DeviceEvent, SimulatedDevice } from './SimulatedDevice';

type SimulatedServices = Pick<
  DeviceServices,
  | 'clock'
  | 'network'
  | 'location'
  | 'notifications'
  | 'pushGateway'
  | 'externalApps'
  | 'sharing'
  | 'authentication'
  | 'hideSplashScreen'
>;

const CLOCK_POLL_INTERVAL_MS = 1000;

function createClock(device: SimulatedDevice): Clock {
  const getMinute = (): number => Math.floor(device.getNow().getTime() / MINUTE_MS);
  return {
    getNow: () => device.getNow(),
    subscribe: listener => {
      let lastMinute = getMinute();
      const notifyOnNewMinute = (): void => {
        if (getMinute() !== lastMinute) {
          lastMinute = getMinute();
          listener();
        }
      };
      const timer = setInterval(notifyOnNewMinute, CLOCK_POLL_INTERVAL_MS);
      const unsubscribe = device.subscribe(notifyOnNewMinute);
      return () => {
        clearInterval(timer);
        unsubscribe();
      };
    },
  };
}

function createLocation(device: SimulatedDevice): Location {
  return {
    getPermission: async () => device.settings.locationPermission,
    requestPosition: async () => {
      const permission = device.requestPermission('locationPermission');
      if (permission !== 'granted') {
        return { status: permission === 'blocked' ? 'blocked' : 'denied' };
      }
      const { position } = device.settings;
      return position ? { status: 'found', position } : { status: 'timeout' };
    },
  };
}

function createNotifications(device: SimulatedDevice): Notifications {
  return {
    getPermission: async () => device.settings.notificationPermission,
    requestPermission: async () => device.requestPermission('notificationPermission'),
    display: async notification => {
      if (device.settings.notificationPermission === 'granted') {
        device.recordEvent({ type: 'notification', notification });
      }
    },
    dismiss: async ids => {
      device.dismissedNotificationIds.push(...ids);
    },
    replaceSchedule: async notifications => {
      device.scheduledNotifications = notifications;
    },
    cancelAll: async () => {
      device.scheduledNotifications = [];
    },
    subscribeToOpen: listener => {
      device.notificationOpenListeners.add(listener);
      return () => void device.notificationOpenListeners.delete(listener);
    },
  };
}

/** The stand-ins that need no browser, shared by the preview and the Jest tests. */
export function createSimulatedServices(device: SimulatedDevice): SimulatedServices {
  const isAccepted = (): boolean => device.settings.promptAnswer === 'accept';

  async function showShareSheet(event: DeviceEvent): Promise<ShareResult> {
    if (!isAccepted()) {
      return 'cancelled';
    }
    device.recordEvent(event);
    return 'completed';
  }

  return {
    clock: createClock(device),
    network: { isConnected: () => device.settings.isConnected, subscribe: device.subscribe },
    location: createLocation(device),
    notifications: createNotifications(device),
    pushGateway: createFakePushGateway(device),
    externalApps: {
      callPhone: async text => device.recordEvent({ type: 'call', text }),
      openRoute: async text => device.recordEvent({ type: 'route', text }),
      openUrl: async text => device.recordEvent({ type: 'url', text }),
      openSystemSettings: async () => device.recordEvent({ type: 'systemSettings' }),
    },
    sharing: {
      shareText: text => showShareSheet({ type: 'shareText', text }),
      shareFile: file => showShareSheet({ type: 'shareFile', file }),
      saveFile: file => showShareSheet({ type: 'saveFile', file }),
    },
    authentication: {
      isAvailable: async () => device.settings.screenLock === 'set',
      authenticate: async () => isAccepted(),
    },
    hideSplashScreen: async () => undefined,
  };
}
