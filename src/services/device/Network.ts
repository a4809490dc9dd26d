import type { Unsubscribe } from './types';

export interface Network {
  /** True unless the device is known to have no network. */
  isConnected(): boolean;
  subscribe(listener: () => void): Unsubscribe;
}
