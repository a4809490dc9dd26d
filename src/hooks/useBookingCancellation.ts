import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '../components/common/ConfirmProvider';
import { showErrorToast, showToast } from '../components/common/toast';
import { hasErrorCode } from '../services/api/ApiError';
import { getListMyBookingsQueryKey } from '../services/api/generated/api';
import { getErrorMessage } from '../services/api/getErrorMessage';
import { useDevice } from '../services/device/DeviceContext';
import type { Appointment } from '../shared/domain/diary/appointment';
import { listCancellableAppointments } from '../shared/domain/reception/bookedAppointment';
import { cancelBooking } from '../shared/redux/bookings/bookingThunks';
import { useAppDispatch } from '../shared/redux/hooks';
import { useRunSignedIn } from './useRunSignedIn';

interface BookingCancellation {
  isCancelling: boolean;
  /** Asks, cancels and reports the result. Resolves to whether the booking was cancelled. */
  confirmCancellation(bookingId: string): Promise<boolean>;
  /**
   * Call before deleting `appointments`; it asks only if they include upcoming bookings.
   * Resolves to false if the user chose to cancel and that failed, so nothing should be deleted.
   */
  offerCancellation(appointments: readonly Appointment[]): Promise<boolean>;
}

export function useBookingCancellation(): BookingCancellation {
  const { t } = useTranslation();
  const { clock } = useDevice();
  const confirm = useConfirm();
  const dispatch = useAppDispatch();
  const queryClient = useQueryClient();
  const runSignedIn = useRunSignedIn();
  const [isCancelling, setIsCancelling] = useState(false);

  async function cancelBookings(bookingIds: string[]): Promise<boolean> {
    setIsCancelling(true);
    try {
      return await runSignedIn(async () => {
        await Promise.all(bookingIds.map(id => dispatch(cancelBooking(id))));
        await queryClient.invalidateQueries({ queryKey: getListMyBookingsQueryKey() });
        showToast(t('reception.cancellation.done', { count: bookingIds.length }));
      });
    } catch (error) {
      const isOtherAccount = hasErrorCode(error, 'not_found');
      showErrorToast(
        isOtherAccount ? t('reception.cancellation.otherAccount') : getErrorMessage(error),
      );
      return false;
    } finally {
      setIsCancelling(false);
    }
  }

  function showConfirmation(trigger: 'direct' | 'deletion', count: number): Promise<boolean> {
    return confirm({
      title: t(`reception.cancellation.${trigger}.title`, { count }),
      message: t(`reception.cancellation.${trigger}.message`, { count }),
      confirmLabel: t('reception.cancellation.confirm', { count }),
      cancelLabel: t('reception.cancellation.keep', { count }),
      isDestructive: true,
    });
  }

  return {
    isCancelling,
    confirmCancellation: async bookingId =>
      (await showConfirmation('direct', 1)) && cancelBookings([bookingId]),
    offerCancellation: async appointments => {
      const ids = listCancellableAppointments(appointments, clock.getNow()).map(
        ({ bookingId }) => bookingId,
      );
      const shouldCancel = ids.length > 0 && (await showConfirmation('deletion', ids.length));
      return shouldCancel ? cancelBookings(ids) : true;
    },
  };
}
