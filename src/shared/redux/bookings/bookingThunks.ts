import { i18n } from '../../../locales/i18n';
import { ApiError, hasErrorCode } from '../../../services/api/ApiError';
import * as api from '../../../services/api/generated/api';
import type {
  BookingCreate,
  BookingResponse,
  SlotResponse,
} from '../../../services/api/generated/api.schemas';
import { MAX_PAGE_SIZE } from '../../../services/api/pagination';
import type { Appointment } from '../../domain/diary/appointment';
import type { RecordInput } from '../../domain/diary/collections';
import { collectIds } from '../../domain/diary/references';
import { MINUTE_MS } from '../../domain/durations';
import {
  hasActiveBooking,
  listCancellableAppointments,
} from '../../domain/reception/bookedAppointment';
import { changeDiary, deleteRecord, saveRecord, updateRecord } from '../diary/recordThunks';
import { selectProviderByPracticeId, selectRecord, selectRecords } from '../diary/selectors';
import { refreshPractice } from '../practices/refreshPractice';
import { selectCachedPractice } from '../practices/selectors';
import type { RootState } from '../rootReducer';
import type { AppThunk } from '../store';

const DEFAULT_REMINDER_MINUTES = 120;
/** A younger pending booking that the server does not know may still be in transit. */
const PENDING_BOOKING_GRACE_PERIOD_MS = 5 * MINUTE_MS;

export interface BookingOrder {
  practice: { id: string; name: string };
  slot: SlotResponse;
  profileId: string;
  body: BookingCreate;
}

export function selectBookedAppointment(
  state: RootState,
  bookingId: string,
): Appointment | undefined {
  return selectRecords(state, 'appointments').find(record => record.bookingId === bookingId);
}

function createAppointment(
  state: RootState,
  booking: BookingResponse,
  profileId: string,
): RecordInput<'appointments'> {
  return {
    // Sharing the booking's id makes a repeated save replace the appointment instead of adding one.
    id: booking.id,
    bookingId: booking.id,
    source: 'booked',
    profileId,
    title: booking.label
      ? i18n.t('reception.booking.appointmentWith', { label: booking.label })
      : i18n.t('reception.booking.appointment'),
    start: booking.start,
    minutes: booking.minutes,
    practiceId: booking.practiceId,
    providerId: selectProviderByPracticeId(state, booking.practiceId)?.id ?? null,
    providerName: booking.practiceName,
    cancelledBy: booking.cancelledBy,
    reminderMinutesBefore: DEFAULT_REMINDER_MINUTES,
  };
}

export function addBookingToDiary(
  booking: BookingResponse,
  profileId: string,
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const appointments = [createAppointment(getState(), booking, profileId)];
    await dispatch(
      changeDiary({ save: { appointments }, delete: { pendingBookings: [booking.id] } }),
    );
  };
}

/** Makes the diary follow `booking`, if the diary knows its id. */
export function applyBooking(booking: BookingResponse): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const pendingBooking = selectRecord(getState(), 'pendingBookings', booking.id);
    if (pendingBooking) {
      await dispatch(addBookingToDiary(booking, pendingBooking.profileId));
    }
    const appointment = selectBookedAppointment(getState(), booking.id);
    // A cancellation is final, so an older reply cannot undo it.
    if (appointment?.cancelledBy === null && booking.cancelledBy !== null) {
      const { cancelledBy } = booking;
      await dispatch(updateRecord('appointments', appointment.id, { cancelledBy }));
    }
  };
}

/**
 * Stores the booking's id before sending it, so that `reconcileBookings` can complete a booking
 * whose reply was lost, or whose appointment could not be saved.
 */
export function bookSlot(order: BookingOrder): AppThunk<Promise<BookingResponse>> {
  const { practice, slot, profileId, body } = order;
  return async (dispatch, _getState, { services }) => {
    await dispatch(
      saveRecord('pendingBookings', {
        id: body.id,
        profileId,
        practiceId: practice.id,
        providerName: practice.name,
        slotId: slot.id,
        start: slot.start,
        minutes: slot.minutes,
        createdAt: services.clock.getNow().toISOString(),
      }),
    );
    const booking = await api.bookSlot(slot.id, body).catch(async (error: unknown) => {
      if (hasErrorCode(error, 'id_conflict')) {
        // An earlier attempt with this id succeeded, although its reply was lost.
        await dispatch(reconcileBookings());
      } else if (error instanceof ApiError && error.status === 409) {
        await dispatch(deleteRecord('pendingBookings', body.id));
      }
      throw error;
    });
    // The slot is booked even if this save fails: the pending booking then stays for a retry.
    await Promise.allSettled([dispatch(applyBooking(booking))]);
    return booking;
  };
}

export function cancelBooking(bookingId: string): AppThunk<Promise<void>> {
  return async dispatch => dispatch(applyBooking(await api.cancelBooking(bookingId)));
}

/**
 * A removed practice takes its bookings along. That the server does not list a booking proves
 * nothing by itself, because another account may have made it.
 */
function cancelIfPracticeRemoved({ id, practiceId }: Appointment): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (practiceId === null) {
      return;
    }
    await dispatch(refreshPractice(practiceId));
    if (selectCachedPractice(getState(), practiceId)?.isRemoved) {
      await dispatch(updateRecord('appointments', id, { cancelledBy: 'practice' }));
    }
  };
}

/** Asks the server about the bookings that the diary knows, and about no others. */
export function reconcileBookings(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    const now = services.clock.getNow();
    const graceLimitMs = now.getTime() - PENDING_BOOKING_GRACE_PERIOD_MS;
    const pendingBookings = selectRecords(getState(), 'pendingBookings');
    const latestAppointments = selectRecords(getState(), 'appointments')
      .filter(hasActiveBooking)
      .sort((first, second) => Date.parse(second.start) - Date.parse(first.start));
    const ids = [
      ...pendingBookings.map(({ id }) => id),
      ...latestAppointments.map(({ bookingId }) => bookingId),
    ].slice(0, MAX_PAGE_SIZE);
    if (ids.length === 0) {
      return;
    }

    const { items: bookings } = await api.listMyBookings({ ids });
    for (const booking of bookings) {
      await dispatch(applyBooking(booking));
    }
    // Read again, because the user may have retried a pending booking during the call.
    const abandonedIds = selectRecords(getState(), 'pendingBookings')
      .filter(({ createdAt }) => Date.parse(createdAt) < graceLimitMs)
      .map(({ id }) => id);
    await dispatch(changeDiary({ delete: { pendingBookings: abandonedIds } }));

    const listedIds = collectIds(bookings);
    for (const appointment of listCancellableAppointments(latestAppointments, now)) {
      if (!listedIds.has(appointment.bookingId)) {
        await dispatch(cancelIfPracticeRemoved(appointment));
      }
    }
  };
}
