import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAskQuestion, type ConfirmOptions } from '../components/common/ConfirmProvider';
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
   * Resolves to false, so that nothing is deleted, if it gets no answer or the cancellation fails.
   */
  offerCancellation(appointments: readonly Appointment[]): Promise<boolean>;
}

export function useBookingCancellation(): BookingCancellation {
  const { t } = useTranslation();
  const { clock } = useDevice();
  const askQuestion = useAskQuestion();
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

  function createQuestion(trigger: 'direct' | 'deletion', count: number): ConfirmOptions {
    return {
      title: t(`reception.cancellation.${trigger}.title`, { count }),
      message: t(`reception.cancellation.${trigger}.message`, { count }),
      confirmLabel: t('reception.cancellation.confirm', { count }),
      cancelLabel: t('reception.cancellation.keep', { count }),
      isDestructive: true,
    };
  }

  return {
    isCancelling,
    confirmCancellation: async bookingId =>
      (await askQuestion(createQuestion('direct', 1))) === 'confirmed' &&
      cancelBookings([bookingId]),
    offerCancellation: async appointments => {
      const ids = listCancellableAppointments(appointments, clock.getNow()).map(
        ({ bookingId }) => bookingId,
      );
      if (ids.length === 0) {
        return true;
      }
      const answer = await askQuestion(createQuestion('deletion', ids.length));
      return answer === 'confirmed' ? cancelBookings(ids) : answer === 'declined';
    },
  };
}
