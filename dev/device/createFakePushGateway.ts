import type { PushGateway } from '../../src/services/device/PushGateway';
import { socketPushGateway } from '../../src/services/realtime/socketPushGateway';
import type { SimulatedDevice } from './SimulatedDevice';

/** Logs each alert of the development server for the preview panel, and emits it to the app. */
export function createFakePushGateway(device: SimulatedDevice): PushGateway {
  return {
    ...socketPushGateway,
    subscribeToAlerts: listener =>
      socketPushGateway.subscribeToAlerts(alert => {
        device.recordEvent({ type: 'alert', text: `${alert.kind} from ${alert.practiceName}` });
        listener(alert);
      }),
  };
}
