import { registerPushToken, unregisterPushToken } from '../api/generated/api';
import type { PushGateway } from '../device/PushGateway';
import { realtimeConnection } from './RealtimeConnection';

/** The phone's gateway. There is no push vendor, so alerts arrive through the app's own socket. */
export const socketPushGateway: PushGateway = {
  register: token => registerPushToken({ token }),
  unregister: () => unregisterPushToken(),
  subscribeToAlerts: listener => realtimeConnection.subscribe('alert:new', listener),
};
