import { reconcileBookings } from '../bookings/bookingThunks';
import { reconcileRefillRequests } from '../doses/refillThunks';
import type { AppThunk } from '../store';
import { selectUser } from './accountSlice';
import { collectAlerts } from './alertThunks';
import { refreshUser } from './sessionThunks';
import { syncSubscriptions } from './subscriptionThunks';

/** Catches up with the server. Never rejects: a step that fails is repeated by the next sync. */
export function syncAccount(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (selectUser(getState()) !== null) {
      const steps = [
        refreshUser(),
        reconcileBookings(),
        reconcileRefillRequests(),
        collectAlerts(),
        syncSubscriptions(),
      ];
      await Promise.allSettled(steps.map(step => dispatch(step)));
    }
  };
}
