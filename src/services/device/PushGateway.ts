import type { AlertResponse } from '../api/generated/api.schemas';
import type { Unsubscribe } from './types';

/** The channel through which the server's alerts reach this device. */
export interface PushGateway {
  /** Stores `token` with the current session, which then receives alerts. */
  register(token: string): Promise<void>;
  unregister(): Promise<void>;
  subscribeToAlerts(listener: (alert: AlertResponse) => void): Unsubscribe;
}
