import type { Unsubscribe } from './types';

export interface Clock {
  getNow(): Date;
  /** Calls `listener` at each full minute, on a clock change and on return to the foreground. */
  subscribe(listener: () => void): Unsubscribe;
}
