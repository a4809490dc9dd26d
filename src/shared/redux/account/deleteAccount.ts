import * as api from '../../../services/api/generated/api';
import { fetchAllPages } from '../../../services/api/pagination';
import { applyBooking } from '../bookings/bookingThunks';
import type { AppThunk } from '../store';
import { clearSession } from './sessionThunks';

/** The server frees the account's slots, so their appointments are marked as cancelled. */
export function deleteAccount(): AppThunk<Promise<void>> {
  return async dispatch => {
    const bookings = await fetchAllPages(page => api.listMyBookings({ ...page, upcoming: true }));
    await api.deleteAccount();
    await dispatch(clearSession());
    // The account is gone by now, so a failed diary write must not be reported as a failed deletion.
    await Promise.allSettled(
      bookings.map(booking =>
        dispatch(applyBooking({ ...booking, cancelledBy: booking.cancelledBy ?? 'patient' })),
      ),
    );
  };
}
